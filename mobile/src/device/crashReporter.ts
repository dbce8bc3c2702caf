import type { CallableName } from '@phusa/core';
import { captureException, type ErrorEvent, type Exception, init } from '@sentry/react-native';

export type CrashReporter = {
  reportError: (error: unknown) => void;
  /** For a call with an unknown outcome. A refusal is not a failure. */
  reportFailedCall: (name: CallableName, error: unknown) => void;
};

/** Starts Sentry, which from then on also reports uncaught errors and native crashes. */
export function createSentryReporter(dsn: string): CrashReporter {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record URLs, console output and tapped labels, and native crashes bypass `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: removePersonalData,
  });
  return {
    reportError: error => captureException(error),
    reportFailedCall(callable, error) {
      const errorCode = (error as { code?: string }).code ?? 'unknown';
      captureException(error, {
        tags: { callable, errorCode },
        fingerprint: [callable, errorCode],
      });
    },
  };
}

/** Copies only fields that cannot hold user input. No pattern can recognise a name, so nothing is scrubbed in place. */
function removePersonalData(event: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    fingerprint,
  } = event;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    fingerprint,
    tags: { callable: event.tags?.callable, errorCode: event.tags?.errorCode },
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(removeMessage) },
  };
}

function removeMessage({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames?.map(frame => ({
        filename: frame.filename,
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
        in_app: frame.in_app,
      })),
    },
  };
}
