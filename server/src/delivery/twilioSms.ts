import { SECOND_MS } from '@fishing-chart/core/time/durations';
import type { Sms } from './sms';

export interface TwilioSettings {
  apiUrl: string;
  accountSid: string;
  authToken: string;
  from: string;
}

const TIMEOUT_MS = 10 * SECOND_MS;

/** Creates a Message resource with Twilio's REST API. */
export function createTwilioSms({ apiUrl, accountSid, authToken, from }: TwilioSettings): Sms {
  const url = new URL(`/2010-04-01/Accounts/${accountSid}/Messages.json`, apiUrl);
  const credentials = Buffer.from(`${accountSid}:${authToken}`).toString('base64');
  return {
    async sendText({ to, text }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization: `Basic ${credentials}` },
        body: new URLSearchParams({ To: to, From: from, Body: text }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`Twilio replied with HTTP status ${response.status}`);
    },
  };
}
