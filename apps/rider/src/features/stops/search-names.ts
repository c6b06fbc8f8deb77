import uFuzzy from '@leeoniya/ufuzzy';

// Letters of Ghanaian languages that Unicode does not decompose, as they are typed on an English keyboard.
const ASCII_LETTERS: Record<string, string> = { ɛ: 'e', ɔ: 'o', ŋ: 'n', ɖ: 'd', ƒ: 'f', ɣ: 'g', ʋ: 'v' };

const MAX_REORDERED_WORD_COUNT = 3;

// uFuzzy types its modes as ambient const enums, which Babel cannot compile, so these options are plain objects.
const STRICT_BOUND_MODE = 2;
const SINGLE_ERROR_MODE = 1;
const WORD_PREFIX_OPTIONS: object = { interLft: STRICT_BOUND_MODE };
const SINGLE_TYPO_OPTIONS: object = { intraMode: SINGLE_ERROR_MODE, intraSlice: [0, Infinity], intraChars: '.' };

const wordPrefixMatcher = new uFuzzy(WORD_PREFIX_OPTIONS);
const singleTypoMatcher = new uFuzzy(SINGLE_TYPO_OPTIONS);

interface NameMatch<Item> {
  item: Item;
  /** Alternating start and end indexes of the matched parts of the name. */
  ranges: number[];
}

/** Preserves the length of `text`, so that the indexes of a match apply to the original. */
function normalizeText(text: string): string {
  return text.replace(/[^a-z\d]/g, (character) => {
    const baseLetter = character.toLowerCase().normalize('NFD').charAt(0);
    return /[a-z]/.test(baseLetter) ? baseLetter : (ASCII_LETTERS[baseLetter] ?? ' ');
  });
}

function findMatches<Item extends { name: string }>(
  matcher: uFuzzy,
  items: readonly Item[],
  query: string,
): NameMatch<Item>[] {
  const names = items.map(({ name }) => normalizeText(name));
  const [, info, order] = matcher.search(
    names,
    normalizeText(query.normalize('NFC')),
    MAX_REORDERED_WORD_COUNT,
    Infinity,
  );
  // With no match, uFuzzy returns an `info` that has none of its declared fields.
  if (!info || order.length === 0) return [];

  const matchedItems = info.idx.map((itemIndex) => items[itemIndex]);
  return order.flatMap((matchIndex) => {
    const item = matchedItems[matchIndex];
    return item ? { item, ranges: info.ranges[matchIndex] ?? [] } : [];
  });
}

/** Best match first. Case and accents are ignored, and one typo a word is allowed when nothing matches exactly. */
export function searchNames<Item extends { name: string }>(items: readonly Item[], query: string): NameMatch<Item>[] {
  const prefixMatches = findMatches(wordPrefixMatcher, items, query);
  return prefixMatches.length > 0 ? prefixMatches : findMatches(singleTypoMatcher, items, query);
}

/** Splits `name` at `ranges`. The parts at odd indexes are the matched ones. */
export function splitName(name: string, ranges: readonly number[]): string[] {
  return [0, ...ranges].map((startIndex, index) => name.slice(startIndex, ranges[index]));
}
