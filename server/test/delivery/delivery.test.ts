import { describe, expect, test } from 'vitest';
import { composeCodeMessage } from '../../src/accounts/codeMessages';
import { createSmtpMailer } from '../../src/delivery/smtpMailer';
import { createTwilioSms } from '../../src/delivery/twilioSms';
import { startRecordingServer, startSmtpServer } from '../support/deliveryServers';

describe('the SMTP mailer', () => {
  const from = 'Chart <no-reply@example.com>';
  const mail = { to: 'user@example.com', subject: 'Your code', text: '123456 is your code.' };

  test('authenticates and delivers', async () => {
    const { url, messages } = await startSmtpServer();

    await createSmtpMailer({ url, from }).sendMail(mail);

    expect(messages[0].recipients).toEqual([mail.to]);
    expect(messages[0].source.split('\r\n')).toEqual(
      expect.arrayContaining([`From: ${from}`, 'Subject: Your code', mail.text]),
    );
  });

  test('accepts a self-signed certificate from a relay on loopback', async () => {
    const { url, messages } = await startSmtpServer({ hasSelfSignedTls: true });
    await createSmtpMailer({ url, from }).sendMail(mail);
    expect(messages).toHaveLength(1);
  });

  test('rejects when the password is refused', async () => {
    const url = (await startSmtpServer()).url.replace('p%40ssword', 'wrong');
    await expect(createSmtpMailer({ url, from }).sendMail(mail)).rejects.toMatchObject({
      code: 'EAUTH',
    });
  });
});

describe('the Twilio adapter', () => {
  const settings = { accountSid: 'AC123', authToken: 'token', from: '4321' };
  const message = { to: '+64275550123', text: 'Code & more' };

  test('creates a Message resource', async () => {
    const { url, requests } = await startRecordingServer(201);

    await createTwilioSms({ ...settings, apiUrl: url }).sendText(message);

    expect(requests).toMatchObject([
      {
        method: 'POST',
        url: '/2010-04-01/Accounts/AC123/Messages.json',
        headers: {
          authorization: `Basic ${btoa('AC123:token')}`,
          'content-type': expect.stringContaining('application/x-www-form-urlencoded'),
        },
        body: 'To=%2B64275550123&From=4321&Body=Code+%26+more',
      },
    ]);
  });

  test('rejects on an error status', async () => {
    const { url } = await startRecordingServer(400);
    await expect(createTwilioSms({ ...settings, apiUrl: url }).sendText(message)).rejects.toThrow(
      'status 400',
    );
  });
});

test.each([
  ['sign_in', true],
  ['deletion', true],
  ['deletion', false],
])('the %s text (hasAccount: %s) fits one SMS segment', (purpose, hasAccount) => {
  expect(composeCodeMessage(purpose, '123456', hasAccount).text).toMatch(/^[\w .,']{1,160}$/);
});
