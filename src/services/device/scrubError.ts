const SENSITIVE_PATTERNS = [
  // The query and fragment of a URL hold tokens and search terms.
  /(:\/\/[^\s?#]*)[?#][^\s)]*/g,
  /()[\w.%+'-]{1,64}(?:@|%40)[\w-]+\.[\w.-]+/g,
  // A JWT.
  /()eyJ[\w-]+\.[\w-]+\.[\w-]*/g,
  // A device id or an account id.
  /()[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi,
  // A refresh, link or push token.
  /()[\w-]{40,}/g,
];

function scrubText(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '$1[redacted]'),
    text,
  );
}

/** Returns a copy with only the name, message and stack of `thrown`, free of personal data. */
export function scrubError(thrown: unknown): Error {
  // Any other thrown value could be a whole response or form.
  if (!(thrown instanceof Error)) return new Error(`A value of type ${typeof thrown} was thrown`);
  const error = new Error(scrubText(thrown.message));
  error.name = thrown.name;
  error.stack = thrown.stack?.replace(thrown.message, () => error.message);
  return error;
}
