const MAX_MESSAGE_LENGTH = 1000;

const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/[^\s"<>(),;:=/]+(@|%40)[^\s"'<>(),;:/]+/g, '[email]'],
  [/Bearer\s+[^\s"']+/gi, 'Bearer [token]'],
  [/[\w-]{32,}/g, '[token]'],
  [
    /\b(lat|lng|lon|latitude|longitude)([\\"'\s:=]+)-?\d+(\.\d+)?/gi,
    '$1$2[coordinate]',
  ],
  [/-?\d+\.\d{3,}/g, '[coordinate]'],
];

function redactText(text: string): string {
  // Truncation drops the last word, since a partial secret matches no pattern.
  const truncatedText =
    text.length > MAX_MESSAGE_LENGTH
      ? text.slice(0, MAX_MESSAGE_LENGTH).replace(/\S*$/, '…')
      : text;
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    truncatedText,
  );
}

function getStackFrames({stack = '', message}: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
}

/**
 * Returns a new Error with only the name, redacted message and stack frames of
 * `error`. Other properties are dropped: an axios error carries its request.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(
      typeof error === 'string'
        ? redactText(error)
        : `Thrown value of type ${typeof error} is not an Error`,
    );
  }
  const redactedError = new Error(redactText(error.message));
  redactedError.name = error.name;
  redactedError.stack = [
    `${error.name}: ${redactedError.message}`,
    ...getStackFrames(error),
  ].join('\n');
  return redactedError;
}
