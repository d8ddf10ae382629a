import { useEffect, useState } from 'react';
import type { InboxMessage } from '../../Inbox';
import { Section } from './controls';

const POLL_INTERVAL_MS = 1000;
const MAX_SHOWN_MESSAGES = 2;

async function fetchMessages(): Promise<InboxMessage[]> {
  const response = await fetch('/simulator/inbox');
  return (await response.json()) as InboxMessage[];
}

export function InboxSection() {
  const [messages, setMessages] = useState<InboxMessage[]>([]);

  useEffect(() => {
    const timer = setInterval(() => {
      fetchMessages().then(setMessages, () => setMessages([]));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Section title="Inbox">
      {messages.length === 0 && <p>E-mails and texts from the server appear here.</p>}
      {messages.slice(0, MAX_SHOWN_MESSAGES).map(({ channel, to, text }, index) => (
        <p key={messages.length - index}>
          <strong>
            {channel} to {to}
          </strong>
          <br />
          {text}
        </p>
      ))}
    </Section>
  );
}
