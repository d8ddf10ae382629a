import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const PLACEHOLDER = '…';
/** Messages embed data in quotes, as JSON or on later lines. An apostrophe in a word is no quote. */
const EMBEDDED_DATA_PATTERN = /(?:["`“‘{[\n]|\B')[^]*/;
/** A word or a dotted identifier. It excludes numbers, URLs, paths, addresses and long tokens. */
const SAFE_WORD_PATTERN = /^\(?(?:[A-Za-z_$'’]{1,32}\.)*[A-Za-z_$'’]{1,32}[),.:;]*$/;
const SCRIPT_NAME_PATTERN = /(?:^|\/)([A-Za-z.]+\.(?:bundle|jsbundle|js|ts))$/;

/** A position has too many notations to find, so this keeps only the words that cannot be one. */
export function scrubText(text: string): string {
  return text
    .replace(EMBEDDED_DATA_PATTERN, ` ${PLACEHOLDER}`)
    .trim()
    .split(/\s+/)
    .map((word) => (SAFE_WORD_PATTERN.test(word) ? word : PLACEHOLDER))
    .filter((word, index, words) => word !== PLACEHOLDER || words[index - 1] !== PLACEHOLDER)
    .join(' ');
}

/** Sentry parses a line of a message as a frame if it resembles one, so only scripts count. */
function scrubFrames(frames: StackFrame[]): StackFrame[] {
  return frames.flatMap(({ filename = '', function: functionName, lineno, colno, in_app }) => {
    const scriptName = SCRIPT_NAME_PATTERN.exec(filename)?.[1];
    if (!scriptName) return [];
    return {
      // The form in which Sentry looks up a release's source map.
      filename: `app:///${scriptName}`,
      function: functionName && scrubText(functionName),
      lineno,
      colno,
      in_app,
    };
  });
}

function scrubException({ type, value, mechanism, stacktrace }: Exception): Exception {
  return {
    type: type && scrubText(type),
    value: value && scrubText(value),
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace?.frames && { frames: scrubFrames(stacktrace.frames) },
  };
}

/** Copies only the listed fields, so a field that a later SDK adds is dropped too. */
export function scrubCrashReport(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, release, environment } = event;
  const exception = { values: event.exception?.values?.map(scrubException) };
  // Sentry applies source maps only to this platform.
  const platform = 'javascript';
  return { type, event_id, timestamp, level, platform, release, environment, exception };
}
