import type { Conversation } from '@fishing-chart/core/api/conversations';
import { formatDate, formatWeekday } from '@fishing-chart/core/format/time';
import type { StoredMessage } from '../data/MessageCache';

export type ThreadItem = { key: string; timeMs: number } & (
  { message: StoredMessage } | { notice: string }
);

/** Shows when the audience grew, so nobody sends a spot to a person they had not noticed. */
function listJoinNotices({ crew, members }: Conversation, userId: string): ThreadItem[] {
  if (!crew) return [];
  return members
    .slice(members.findIndex(({ id }) => id === userId) + 1)
    .map(({ id, name, joinedAtMs }) => ({
      key: `joined ${id}`,
      timeMs: joinedAtMs,
      notice: `${name} joined`,
    }));
}

/** `messages` and the result are newest first. */
export function buildThreadItems(
  conversation: Conversation,
  messages: StoredMessage[],
  { userId, hasOlderMessages }: { userId: string; hasOlderMessages: boolean },
): ThreadItem[] {
  const toItem = (message: StoredMessage): ThreadItem => ({
    key: message.id,
    timeMs: message.sentAtMs,
    message,
  });
  const sentItems = messages.filter(({ status }) => status === 'sent').map(toItem);
  const startMs = hasOlderMessages ? (sentItems.at(-1)?.timeMs ?? Infinity) : 0;
  const joinNotices = listJoinNotices(conversation, userId).filter(
    ({ timeMs }) => timeMs > startMs,
  );

  const datedItems = [...sentItems, ...joinNotices]
    .sort((a, b) => b.timeMs - a.timeMs)
    .flatMap((item, index, items) => {
      const { timeMs } = item;
      const date = formatDate(timeMs);
      const olderItem = items[index + 1];
      if (olderItem && formatDate(olderItem.timeMs) === date) return [item];
      return [item, { key: date, timeMs, notice: `${formatWeekday(timeMs)} ${date}` }];
    });
  return [...messages.filter(({ status }) => status !== 'sent').map(toItem), ...datedItems];
}
