// The GSM 03.38 default alphabet and its extension table.
const NON_GSM7_CHARACTER_PATTERN = /[^\n -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]/gu;

/** Letters of Ghanaian languages, and punctuation, that Unicode does not decompose into GSM-7 characters. */
const SOURCE_CHARACTERS_BY_REPLACEMENT = {
  e: 'ɛεǝə',
  E: 'ƐƎƏ',
  o: 'ɔↄ',
  O: 'ƆↃ',
  n: 'ŋ',
  N: 'Ŋ',
  d: 'ɖ',
  D: 'ƉĐÐ',
  f: 'ƒ',
  F: 'Ƒ',
  g: 'ɣ',
  G: 'Ɣ',
  v: 'ʋ',
  V: 'Ʋ',
  z: 'ʒ',
  Z: 'Ʒ',
  "'": '‘’ʼ`',
  '"': '“”',
  '-': '‐‑–—−·•',
};

const REPLACEMENT_BY_CHARACTER = new Map(
  Object.entries(SOURCE_CHARACTERS_BY_REPLACEMENT).flatMap(([replacement, characters]) =>
    Array.from(characters, (character) => [character, replacement] as const),
  ),
);

function transliterateCharacter(character: string): string {
  return REPLACEMENT_BY_CHARACTER.get(character) ?? character.normalize('NFKD').replace(NON_GSM7_CHARACTER_PATTERN, '');
}

/** A gateway sends `?` for any other character. One with no close equivalent, such as an emoji, is removed. */
export function convertToGsm7(text: string): string {
  return text
    .normalize('NFC')
    .replace(/(?:GH)?₵ ?/g, 'GHS ')
    .replace(NON_GSM7_CHARACTER_PATTERN, transliterateCharacter);
}
