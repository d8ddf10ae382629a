import type { Conversation } from '@fishing-chart/core/api/conversations';
import type { MessageContent } from '@fishing-chart/core/api/messages';
import type { SpotSnapshot } from '@fishing-chart/core/api/snapshots';
import { formatCount } from '@fishing-chart/core/format/quantities';
import { formatDate, formatTime, formatWeekday } from '@fishing-chart/core/format/time';
import { DAY_MS } from '@fishing-chart/core/time/durations';

export function describeContent(content: MessageContent): string {
  switch (content.kind) {
    case 'text':
      return content.text;
    case 'spot':
      return `Spot: ${content.spot.name}`;
    case 'set':
      return `Set: ${content.set.name}`;
    case 'catch':
      return `Catch: ${content.catch.species}`;
  }
}

export function listContentSpots(content: MessageContent): SpotSnapshot[] {
  if (content.kind === 'spot') return [content.spot];
  if (content.kind === 'set') return content.set.spots;
  return content.kind === 'catch' && content.catch.spot ? [content.catch.spot] : [];
}

/** Who receives what is sent to the conversation. Shared crews tell two people of one name apart. */
export function describeAudience(
  { crew, members }: Conversation,
  allConversations: Conversation[] = [],
): string {
  if (!crew) {
    const sharedCrews = allConversations.filter(
      (other) =>
        other.crew && members.every(({ id }) => other.members.some((member) => member.id === id)),
    );
    const crewNames = sharedCrews.map(({ name }) => name).join(', ');
    return crewNames ? `Direct message · in ${crewNames}` : 'Direct message';
  }
  return `Crew · ${members.length === 1 ? 'only you so far' : formatCount(members.length, 'member')}`;
}

/** `06:05` today, `Fri` in the past week, and otherwise the date. */
export function formatRecentTime(timeMs: number, nowMs: number): string {
  if (formatDate(timeMs) === formatDate(nowMs)) return formatTime(timeMs);
  return nowMs - timeMs < 6 * DAY_MS ? formatWeekday(timeMs) : formatDate(timeMs);
}
