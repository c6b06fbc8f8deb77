import type { ErrorEvent } from '@sentry/react-native';

const SENSITIVE_PATTERNS = {
  email: /[^\s@"']+@[^\s@"']+/g,
  token: /[\w-]{22,}(?:\.[\w-]+)*/g,
  coordinate: /-?\d{1,3}\.\d{3,}/g,
  // Phone numbers in any spelling, sign-in codes and pickup codes.
  number: /\+?\d(?:[ -]?\d){3,}/g,
};

function scrubText(text: string | undefined): string | undefined {
  let scrubbedText = text;
  for (const [name, pattern] of Object.entries(SENSITIVE_PATTERNS)) {
    scrubbedText = scrubbedText?.replace(pattern, `[${name}]`);
  }
  return scrubbedText;
}

/** Keeps the stack trace and the device model. Removes codes, tokens, phone numbers, emails and positions. */
export function scrubErrorEvent(event: ErrorEvent): ErrorEvent {
  const exceptions = event.exception?.values?.map((exception) => ({ ...exception, value: scrubText(exception.value) }));
  return {
    ...event,
    message: scrubText(event.message),
    exception: exceptions && { values: exceptions },
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
    transaction: undefined,
    user: undefined,
  };
}
