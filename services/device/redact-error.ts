const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+|\(native)\)?$/;

/** Keeps an error's type and stack frames. Its message and properties may hold cells or tokens. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`A value of type ${typeof error} was thrown`);
  }
  // The stack starts with the message, whose own lines could resemble frames.
  const frames = (error.stack ?? '')
    .split('\n')
    .slice(error.message.split('\n').length)
    .filter((line) => STACK_FRAME_PATTERN.test(line));

  const redactedError = new Error(error.name);
  redactedError.name = error.name;
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}
