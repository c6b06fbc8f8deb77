const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Returns one key for all spellings of the lower-case `email` that reach one inbox. It is for rate limits only. */
export function normalizeMailbox(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  const untaggedPart = localPart.replace(/\+.*/, '');
  return GMAIL_DOMAINS.includes(domain) ? `${untaggedPart.replaceAll('.', '')}@gmail.com` : `${untaggedPart}@${domain}`;
}
