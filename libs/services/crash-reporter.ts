export interface CrashReporter {
  /** Records a non-fatal error. Pass it through `redactError` first. */
  reportError(error: Error): void;
}
