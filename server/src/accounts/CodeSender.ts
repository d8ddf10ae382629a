import type { FastifyBaseLogger } from 'fastify';
import type { ServerContext } from '../context';
import type { Mailer } from '../delivery/mailer';
import type { Sms } from '../delivery/sms';
import { HttpError } from '../http/HttpError';
import { composeCodeMessage } from './codeMessages';
import { CODES_PER_CLIENT, CODES_PER_RECIPIENT, MAILS_IN_TOTAL, TEXTS_IN_TOTAL } from './limits';
import { findUser } from './users';
import type { CodeRequest, VerificationCodes } from './VerificationCodes';

export interface DeliveryDependencies {
  mailer: Mailer;
  /** With null, phone sign-in is refused. */
  sms: Sms | null;
  /** Prefixes of the numbers that may be sent a code. */
  smsPrefixes?: string[];
}

export type Channel = 'email' | 'phone';

const DEFAULT_SMS_PREFIXES = ['+64'];

/** Does the same work whether or not the recipient has an account, so timing reveals nothing. */
export class CodeSender {
  constructor(
    private readonly context: ServerContext,
    private readonly codes: VerificationCodes,
    private readonly delivery: DeliveryDependencies,
    private readonly log: FastifyBaseLogger,
  ) {}

  async sendCode(channel: Channel, request: CodeRequest): Promise<void> {
    const { database, rateLimiter } = this.context;
    const to = request.recipient;
    const sms = channel === 'phone' ? this.requireSms(to) : null;

    await rateLimiter.countRequest(CODES_PER_CLIENT, request.clientKey);
    await rateLimiter.countRequest(CODES_PER_RECIPIENT, to);
    await rateLimiter.countRequest(sms ? TEXTS_IN_TOTAL : MAILS_IN_TOTAL, 'total');

    const code = await this.codes.issueCode(request);
    const user = await findUser(database, channel, to);
    const { subject, text } = composeCodeMessage(request.purpose, code, user !== undefined);
    try {
      if (sms) await sms.sendText({ to, text });
      else await this.delivery.mailer.sendMail({ to, subject, text });
    } catch (error) {
      this.log.error({ err: error, channel }, 'code delivery failed');
      // An outage must not use up the recipient's codes for the day.
      await rateLimiter.refundRequest(CODES_PER_RECIPIENT, to);
      throw new HttpError(502, 'delivery_failed', 'The code couldn’t be sent. Try again shortly.');
    }
  }

  private requireSms(phone: string): Sms {
    const { sms, smsPrefixes = DEFAULT_SMS_PREFIXES } = this.delivery;
    if (!sms) {
      const message = 'Codes by text aren’t available. Use an e-mail address instead.';
      throw new HttpError(400, 'sms_unavailable', message);
    }
    if (!smsPrefixes.some((prefix) => phone.startsWith(prefix))) {
      const message = `Codes can only be texted to ${smsPrefixes.join(' or ')} numbers. Use an e-mail address instead.`;
      throw new HttpError(400, 'unsupported_country', message);
    }
    return sms;
  }
}
