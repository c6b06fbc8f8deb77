import { searchNames, splitName } from './search-names';

const ITEMS = [
  'Main Library',
  'Law Library',
  'Campus Clinic',
  'Café Junction',
  'Ɔdɔ Hostel',
  'Students’ Union',
  'Engineering',
  'Block 2',
  '🏠 Home',
  'University of Ghana Business School',
  'Queen’s Hall',
].map((name) => ({ name, aliases: name === 'Campus Clinic' ? ['Sick Bay', 'Old Clinic'] : [] }));

function listMatchingNames(query: string) {
  return searchNames(ITEMS, query).map(({ item }) => item.name);
}

test.each([
  ['the start of any word', 'li', ['Law Library', 'Main Library']],
  ['regardless of case', 'MAIN lib', ['Main Library']],
  ['an accented name without the accent', 'cafe', ['Café Junction']],
  ['a decomposed accent', 'cafe\u0301 j', ['Café Junction']],
  ['Ghanaian letters typed in ASCII', 'odo', ['Ɔdɔ Hostel']],
  ['Ghanaian letters typed as they are', 'ɔdɔ', ['Ɔdɔ Hostel']],
  ['a straight apostrophe', "students' union", ['Students’ Union']],
  ['words in another order', 'library main', ['Main Library']],
  ['a missing letter', 'main libary', ['Main Library']],
  ['an extra letter', 'enginneering', ['Engineering']],
  ['a wrong letter', 'enginearing', ['Engineering']],
  ['a wrong first letter', 'klinic', ['Campus Clinic']],
  ['transposed letters', 'mian library', ['Main Library']],
  ['a missing space', 'mainlibrary', ['Main Library']],
  ['a digit', '2', ['Block 2']],
  ['an alias', 'sick b', ['Campus Clinic']],
  ['an alias with a typo', 'sikc bay', ['Campus Clinic']],
  ['a name and its alias once', 'clinic', ['Campus Clinic']],
  ['initials without minor words', 'ugbs', ['University of Ghana Business School']],
  ['initials with minor words', 'uog', ['University of Ghana Business School']],
  ['initials with full stops', 'U.G.B.S.', ['University of Ghana Business School']],
  ['incomplete initials', 'ugb', ['University of Ghana Business School']],
  ['the initials of a possessive', 'qh', ['Queen’s Hall']],
])('matches %s', (_description, query, expected) => {
  expect(listMatchingNames(query)).toEqual(expected);
});

test.each(['airport', '.*', '(', '"', '-'])('matches nothing for %s', (query) => {
  expect(listMatchingNames(query)).toEqual([]);
});

test.each([
  ['cafe', ['', 'Café', ' Junction']],
  ['hom', ['🏠 ', 'Hom', 'e']],
  ['qh', ['', 'Q', 'ueen’s ', 'H', 'all']],
])('locates the match of %s in the original name', (query, expected) => {
  const parts = searchNames(ITEMS, query).map(({ item, ranges }) => splitName(item.name, ranges));

  expect(parts).toEqual([expected]);
});
