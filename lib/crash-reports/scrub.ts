import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { FirebaseError } from 'firebase/app';

/** A message can quote anything that a person typed, so only these stock phrases of it are kept. */
const STOCK_PHRASE =
  /Cannot (read|set) propert(y|ies)|is not (a function|an object|iterable|defined)|Invalid time value|Maximum (call stack|update depth)|Minified React error #\d+/;

/** Builds the report anew from what is known to be safe, so a field that Sentry adds is left out. */
export function scrub(event: ErrorEvent, hint: { originalException?: unknown }): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk } = event;
  const { userId, orgId } = event.tags ?? {};
  const { os, device } = event.contexts ?? {};
  const error = hint.originalException;
  const code = error instanceof FirebaseError ? error.code : undefined;
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, sdk },
    user: userId ? { id: String(userId) } : undefined,
    tags: { userId: userId || undefined, orgId: orgId || undefined },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map((thrown) => scrubException(thrown, code)) },
    debug_meta: {
      images: event.debug_meta?.images?.map((image) => ({
        ...image,
        code_file: bundleName(image.code_file) ?? '',
      })),
    },
  };
}

function scrubException(
  { type, value, mechanism, stacktrace }: Exception,
  code?: string,
): Exception {
  return {
    type,
    value: code ?? value?.match(STOCK_PHRASE)?.[0] ?? '(message withheld)',
    mechanism: mechanism && { ...mechanism, data: undefined },
    stacktrace: stacktrace && { frames: stacktrace.frames?.flatMap(scrubFrame) },
  };
}

/** A frame outside our bundles is a page's address, or a line of the message read as a frame. */
function scrubFrame({ filename, function: name, lineno, colno, in_app }: StackFrame): StackFrame[] {
  const bundle = bundleName(filename);
  return bundle ? [{ filename: bundle, function: name, lineno, colno, in_app }] : [];
}

function bundleName(address = ''): string | undefined {
  const name = /[\w.-]+\.(js|jsbundle|bundle)$/.exec(address)?.[0];
  return name && `app:///${name}`;
}
