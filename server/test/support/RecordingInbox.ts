import type { Mail, Mailer } from '../../src/delivery/mailer';
import type { Sms, TextMessage } from '../../src/delivery/sms';

export class RecordingInbox implements Mailer, Sms {
  readonly messages: (Mail | TextMessage)[] = [];

  async sendMail(mail: Mail) {
    this.messages.push(mail);
  }

  async sendText(message: TextMessage) {
    this.messages.push(message);
  }

  getMessages(recipient: string) {
    return this.messages.filter((message) => message.to === recipient);
  }

  /** The code in the latest message to `recipient`, if it has one. */
  findCode(recipient: string) {
    return this.getMessages(recipient)
      .at(-1)
      ?.text.match(/\b\d{6}\b/)?.[0];
  }
}
