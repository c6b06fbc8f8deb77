// The alphabet has no 0, 1, I, L, O or U, which are misread or misheard. The database generates the references.
const REFERENCE_PATTERN = /^[2-9A-HJKMNP-TV-Z]{6}$/;

/** Normalises `k7m 4qx` or `#K7M4QX` to `K7M-4QX`. Returns null for text that is not a support reference. */
export function parseSupportReference(text: string): string | null {
  const characters = text
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}#]/gu, '')
    .toUpperCase();
  return REFERENCE_PATTERN.test(characters) ? `${characters.slice(0, 3)}-${characters.slice(3)}` : null;
}
