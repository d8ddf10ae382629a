import type { Mail, Mailer } from '@fishing-chart/server/delivery/mailer';
import type { Sms, TextMessage } from '@fishing-chart/server/delivery/sms';
import type { Server } from '@fishing-chart/server/http/server';

export interface InboxMessage {
  channel: 'E-mail' | 'Text';
  to: string;
  text: string;
}

/** Keeps e-mails and texts for the simulator panel instead of sending them. */
export class Inbox implements Mailer, Sms {
  /** Newest first. */
  readonly messages: InboxMessage[] = [];

  sendMail({ to, text }: Mail): Promise<void> {
    this.messages.unshift({ channel: 'E-mail', to, text });
    return Promise.resolve();
  }

  sendText({ to, text }: TextMessage): Promise<void> {
    this.messages.unshift({ channel: 'Text', to, text });
    return Promise.resolve();
  }

  registerRoute(server: Server): void {
    const config = { isPublic: true, isUnlogged: true };
    server.get('/simulator/inbox', { config }, () => this.messages);
  }
}
