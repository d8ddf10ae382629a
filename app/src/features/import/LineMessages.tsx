import type { LineMessage } from '@fishing-chart/core/marks/read/markFile';
import { truncateText } from '@fishing-chart/core/marks/truncateText';
import { useMemo, useState } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

const MESSAGES_PER_PAGE = 20;
const INITIAL_LINE_COUNT = 12;
const INITIAL_MESSAGE_LENGTH = 400;
/** A file may hold megabytes of either, which must not be laid out at one tap. */
const EXPANSION_FACTOR = 10;

function groupLinesByMessage(lineMessages: LineMessage[]): [string, number[]][] {
  const linesByMessage = new Map<string, number[]>();
  for (const { line, message } of lineMessages) {
    const lines = linesByMessage.get(message);
    if (lines) lines.push(line);
    else linesByMessage.set(message, [line]);
  }
  return [...linesByMessage];
}

function formatLines(lines: number[], maxCount: number): string {
  const listed = `${lines.length === 1 ? 'Line' : 'Lines'} ${lines.slice(0, maxCount).join(', ')}`;
  return lines.length > maxCount ? `${listed} and ${lines.length - maxCount} more` : listed;
}

function MessageBanner({ message, lines }: { message: string; lines: number[] }) {
  const [scale, setScale] = useState(1);
  const maxLineCount = scale * INITIAL_LINE_COUNT;
  const maxLength = scale * INITIAL_MESSAGE_LENGTH;
  const isComplete = lines.length <= maxLineCount && message.length <= maxLength;
  const expandAction = { label: 'More', onPress: () => setScale(scale * EXPANSION_FACTOR) };
  return (
    <Banner
      tone="warning"
      title={formatLines(lines, maxLineCount)}
      message={truncateText(message, maxLength)}
      action={isComplete ? undefined : expandAction}
    />
  );
}

/** Lists each distinct message once, with the lines that it applies to. */
export function LineMessages({ title, messages }: { title: string; messages: LineMessage[] }) {
  const groups = useMemo(() => groupLinesByMessage(messages), [messages]);
  const [shownCount, setShownCount] = useState(MESSAGES_PER_PAGE);
  if (groups.length === 0) return null;
  return (
    <Column gap="sm">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {groups.slice(0, shownCount).map(([message, lines]) => (
        <MessageBanner key={message} message={message} lines={lines} />
      ))}
      {groups.length > shownCount && (
        <Button
          variant="secondary"
          label={`Show more (${groups.length - shownCount} left)`}
          onPress={() => setShownCount(shownCount + MESSAGES_PER_PAGE)}
        />
      )}
    </Column>
  );
}
