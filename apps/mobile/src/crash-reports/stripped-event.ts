import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

/** A script's own name, without the host. A frame that names none came from a page's address or a message's text. */
const SCRIPT = /[\w.-]+\.(js|jsbundle|bundle)$/;
const IDENTIFIER = /^[A-Za-z_$][\w$.]*$/;

const ifIdentifier = (name: string | undefined): string | undefined => IDENTIFIER.exec(name ?? '')?.[0];

function strippedFrame({ filename, function: name, lineno, colno }: StackFrame): StackFrame[] {
  const script = SCRIPT.exec(filename ?? '')?.[0];
  return script ? [{ filename: `app:///${script}`, function: ifIdentifier(name), lineno, colno }] : [];
}

function strippedException({ type, stacktrace }: Exception): Exception {
  return { type: ifIdentifier(type) ?? 'Error', stacktrace: { frames: stacktrace?.frames?.flatMap(strippedFrame) } };
}

/**
 * Built afresh from what is safe, since messages, addresses and breadcrumbs can all hold tag numbers and notes: the
 * error's type, where in the code it was thrown, and the release.
 */
export function strippedEvent({ event_id, timestamp, release, exception }: ErrorEvent): ErrorEvent {
  const values = exception?.values?.map(strippedException);
  return { type: undefined, event_id, timestamp, release, platform: 'javascript', exception: { values } };
}
