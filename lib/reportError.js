let errorReporter = console.error;

/** Replaces the console as the destination of `reportError`. The production entry point sets Sentry. */
export function setErrorReporter(reporter) {
  errorReporter = reporter;
}

/** Records a handled `error` that the team should know about. */
export function reportError(error) {
  errorReporter(error);
}
