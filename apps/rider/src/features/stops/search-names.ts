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

const MIN_INITIAL_COUNT = 2;
const MINOR_WORDS = new Set(['of', 'the', 'and', 'for', 'in', 'at']);

interface NamedItem {
  name: string;
  aliases?: string[];
}

interface NameMatch<Item> {
  item: Item;
  /** Set if the query matched this alias and not the name. */
  alias?: string;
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

function findAliasMatches<Item extends NamedItem>(
  matcher: uFuzzy,
  items: readonly Item[],
  query: string,
): NameMatch<Item>[] {
  const aliases = items.flatMap((owner) => (owner.aliases ?? []).map((name) => ({ name, owner })));
  return findMatches(matcher, aliases, query).map(({ item }) => ({ item: item.owner, alias: item.name, ranges: [] }));
}

/** Returns the ranges of `initials` among consecutive words of `name`, with or without its `MINOR_WORDS`. */
function findInitialRanges(name: string, initials: string): number[] | undefined {
  // The letter after an apostrophe starts no word. The replacement keeps the length.
  const words = [...normalizeText(name.replace(/['’]s\b/g, 'ss')).matchAll(/[a-z\d]+/g)];
  for (const countedWords of [words.filter(([word]) => !MINOR_WORDS.has(word)), words]) {
    const startIndex = countedWords
      .map(([word]) => word.charAt(0))
      .join('')
      .indexOf(initials);
    if (startIndex < 0) continue;
    return countedWords.slice(startIndex, startIndex + initials.length).flatMap(({ index }) => [index, index + 1]);
  }
  return undefined;
}

function findInitialMatches<Item extends NamedItem>(items: readonly Item[], query: string): NameMatch<Item>[] {
  const initials = normalizeText(query).replaceAll(' ', '');
  if (initials.length < MIN_INITIAL_COUNT) return [];
  return items.flatMap((item) => {
    const ranges = findInitialRanges(item.name, initials);
    return ranges ? { item, ranges } : [];
  });
}

/**
 * Lists matches of names, then of aliases, then of initials, each item once. Case and accents are ignored, and one typo
 * a word is allowed when nothing matches exactly.
 */
export function searchNames<Item extends NamedItem>(items: readonly Item[], query: string): NameMatch<Item>[] {
  const exactMatches = [
    ...findMatches(wordPrefixMatcher, items, query),
    ...findAliasMatches(wordPrefixMatcher, items, query),
    ...findInitialMatches(items, query),
  ];
  const matches =
    exactMatches.length > 0
      ? exactMatches
      : [...findMatches(singleTypoMatcher, items, query), ...findAliasMatches(singleTypoMatcher, items, query)];
  return matches.filter((match, index) => matches.findIndex(({ item }) => item === match.item) === index);
}

/** Splits `name` at `ranges`. The parts at odd indexes are the matched ones. */
export function splitName(name: string, ranges: readonly number[]): string[] {
  return [0, ...ranges].map((startIndex, index) => name.slice(startIndex, ranges[index]));
}
