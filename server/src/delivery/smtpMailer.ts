import { SECOND_MS } from '@fishing-chart/core/time/durations';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const TIMEOUT_MS = 10 * SECOND_MS;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/**
 * Mail carries sign-in codes, so verified TLS is required unless the relay is on this machine.
 * A local relay usually offers STARTTLS with a self-signed certificate.
 */
export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const isLoopback = LOOPBACK_HOSTS.includes(new URL(url).hostname);
  const transport = createTransport({
    url,
    ...(isLoopback ? { tls: { rejectUnauthorized: false } } : { requireTLS: true }),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
