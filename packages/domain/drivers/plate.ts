/** Each pattern matches a plate whose separators are single spaces, and its template is the written form. */
const PLATE_FORMATS = [
  // From 2009: region, serial number and year. The serial number has 4 digits unless a separator ends it.
  { pattern: /^([A-Z]{2}) ?(\d{4}|\d{1,3}(?= )) ?(\d{2})$/, template: '$1 $2-$3' },
  // Until 2008, one letter stood for the year. Two letters are an area code.
  { pattern: /^([A-Z]{2}) ?(\d{1,4}) ?([A-Z]{1,2})$/, template: '$1 $2 $3' },
  // Announced for 2026: serial number, region and area code.
  { pattern: /^(\d{1,4}) ?([A-Z]{2}) ?([A-Z]{2})$/, template: '$1-$2$3' },
];

/** Normalises `gr1937 25` to `GR 1937-25`. Returns null for text that is not a Ghanaian number plate. */
export function parsePlate(text: string): string | null {
  const spacedText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Pd}−./]+/gu, ' ')
    .trim()
    .toUpperCase();
  const format = PLATE_FORMATS.find(({ pattern }) => pattern.test(spacedText));
  return format ? spacedText.replace(format.pattern, format.template) : null;
}
