const STACK_FRAME_PATTERN = /^\s+at /;

/** Returns a copy of `error` with its name and stack frames only, because `message` can contain user data. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`A value of type ${typeof error} was thrown`);

  const frames = (error.stack ?? "")
    .replace(error.message, "")
    .split("\n")
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.name = error.name;
  redactedError.stack = [error.name, ...frames].join("\n");
  return redactedError;
}
