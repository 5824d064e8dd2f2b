import type { Event } from '@bugsnag/expo';

type Frame = Event['errors'][number]['stacktrace'][number];

/** Bugsnag fills in the connection's address where a report names no user or address. */
const WITHHELD = '[NOT COLLECTED]';
const BUNDLE = /(?:^|[/ ])(main\.jsbundle|index\.android\.bundle)$/;
const KNOWN_CLASSES = [Error, RangeError, ReferenceError, SyntaxError, TypeError, URIError].map(
  ({ name }) => name,
);

/**
 * Lines of a message can be parsed as frames, so only a position in the app's bundle is kept.
 * The source map gives the function's name back.
 */
function bundleFrame({ file, lineNumber, columnNumber }: Frame): Frame[] {
  const bundle = BUNDLE.exec(file ?? '')?.[1];
  return bundle ? [{ file: bundle, lineNumber, columnNumber }] : [];
}

/** Leaves a report with nothing that could quote the journal or identify its writer. */
export function scrubEvent(event: Event): boolean {
  try {
    event.errors = event.errors.map(({ errorClass, stacktrace, type }) => ({
      errorClass: KNOWN_CLASSES.includes(errorClass) ? errorClass : 'Error',
      errorMessage: '',
      stacktrace: stacktrace.flatMap(bundleFrame),
      type,
    }));
    // The library has no call that clears, or lists, every section of metadata.
    Object.assign(event, { _metadata: {} });
    event.breadcrumbs = [];
    event.context = undefined;
    event.device.id = undefined;
    event.request = { clientIp: WITHHELD };
    event.setUser(WITHHELD);
    return true;
  } catch {
    // Bugsnag sends the report as it is if this throws.
    return false;
  }
}
