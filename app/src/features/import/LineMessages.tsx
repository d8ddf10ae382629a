import { formatCount } from '@fishing-chart/core/format/quantities';
import type { LineMessage } from '@fishing-chart/core/marks/read/markFile';
import { useMemo } from 'react';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

const MAX_MESSAGE_COUNT = 20;
const MAX_LINE_COUNT = 12;

function groupLinesByMessage(lineMessages: LineMessage[]): [string, number[]][] {
  const linesByMessage = new Map<string, number[]>();
  for (const { line, message } of lineMessages) {
    const lines = linesByMessage.get(message);
    if (lines) lines.push(line);
    else linesByMessage.set(message, [line]);
  }
  return [...linesByMessage];
}

function formatLines(lines: number[]): string {
  const listed = `${lines.length === 1 ? 'Line' : 'Lines'} ${lines.slice(0, MAX_LINE_COUNT).join(', ')}`;
  return lines.length > MAX_LINE_COUNT
    ? `${listed} and ${lines.length - MAX_LINE_COUNT} more`
    : listed;
}

/** Lists each distinct message once, with the lines that it applies to. */
export function LineMessages({ title, messages }: { title: string; messages: LineMessage[] }) {
  const groups = useMemo(() => groupLinesByMessage(messages), [messages]);
  if (groups.length === 0) return null;
  return (
    <Column gap="sm">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {groups.slice(0, MAX_MESSAGE_COUNT).map(([message, lines]) => (
        <Banner key={message} tone="warning" title={formatLines(lines)} message={message} />
      ))}
      {groups.length > MAX_MESSAGE_COUNT && (
        <Text color="textMuted">
          And {formatCount(groups.length - MAX_MESSAGE_COUNT, 'other problem')}.
        </Text>
      )}
    </Column>
  );
}
