import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

export const CHORD_TOKEN_TAG = 'chordToken';

const BUNDLE_FILE_PATTERN = /^app:\/\/\/(?:main\.jsbundle|index\.android\.bundle)$/;
const IDENTIFIER_PATTERN = /^[\w$.<>]{1,80}$/;

function keepIfMatching(text: string | undefined, pattern: RegExp): string | undefined {
  return text !== undefined && pattern.test(text) ? text : undefined;
}

/**
 * Sentry parses frames out of `error.stack`, which starts with `message`. A line of lyrics such as
 * "at Midnight (take:1:2)" becomes a frame, so a function name that occurs in `message` is dropped.
 */
function buildFrames(frames: StackFrame[], message: string): StackFrame[] {
  return frames
    .filter((frame) => frame.lineno !== undefined && frame.colno !== undefined)
    .map(({ filename, function: functionName = '', lineno, colno, in_app }) => ({
      filename: keepIfMatching(filename, BUNDLE_FILE_PATTERN),
      function: message.includes(functionName) ? undefined : keepIfMatching(functionName, IDENTIFIER_PATTERN),
      lineno,
      colno,
      in_app,
    }));
}

function buildException({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: keepIfMatching(type, IDENTIFIER_PATTERN) ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: buildFrames(stacktrace?.frames ?? [], value) },
  };
}

/**
 * Returns a new event with only the fields of `event` that cannot hold user text. Error messages are
 * excluded: a failed query's message includes its parameters. Returns null for the SDK's own statistics.
 */
export function buildAllowedEvent(event: ErrorEvent): ErrorEvent | null {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const { os, device } = event.contexts ?? {};
  const metadata = {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
  };
  const chordToken = event.tags?.[CHORD_TOKEN_TAG];
  if (typeof chordToken === 'string') {
    return { ...metadata, message: `Unrecognized chord: ${chordToken}`, fingerprint: [chordToken] };
  }
  if (!event.exception?.values) return null;
  return { ...metadata, debug_meta, exception: { values: event.exception.values.map(buildException) } };
}
