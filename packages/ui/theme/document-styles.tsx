/** Phones have no document. See document-styles.web.tsx. */
export function DocumentStyles(): null {
  return null;
}
