/** Each pattern matches the start of a word. At the same index, the earlier entry wins. */
const PAINT_COLORS: [namePattern: RegExp, hexColor: string][] = [
  [/\b(navy|(dark|deep|midnight)\W*blue|blue\W*black)/, '#22386B'],
  [/\b(light|sky|sea|pale|baby)\W*blue/, '#7DB8E8'],
  [/\b(dark|deep|army|bottle)\W*green|\bolive/, '#2C5238'],
  [/\b(light|lemon|pale)\W*green|\blime/, '#9ACD5A'],
  [/\b(maroon|wine|burgundy|(dark|deep)\W*red)/, '#7A1F2E'],
  [/\b(charcoal|dark\W*(gr[ae]y|ash))/, '#4D5358'],
  [/\bwhite/, '#FFFFFF'],
  [/\bblack/, '#24282B'],
  [/\bsilver/, '#C5CACE'],
  [/\b(gr[ae]y|ash)/, '#8B9298'],
  [/\bred/, '#CF2E26'],
  [/\bblue/, '#2A66C8'],
  [/\bgreen/, '#238B52'],
  [/\b(teal|turquoise)/, '#1E9C9C'],
  [/\byellow/, '#FFD426'],
  [/\bgold/, '#C9A548'],
  [/\borange/, '#F07C1E'],
  [/\b(brown|bronze|coffee)/, '#7B5134'],
  [/\b(beige|cream|champagne)/, '#E6D8B8'],
  [/\b(purple|violet|mauve)/, '#7549A8'],
  [/\bpink/, '#EE8FB5'],
];

/** Returns the hex value of the first colour that a vehicle's free-text `colorName` names, such as `Metallic Blue`. */
export function findPaintColor(colorName: string): string | undefined {
  const [firstMatch] = PAINT_COLORS.map(([pattern, hexColor]) => ({
    hexColor,
    index: colorName.toLowerCase().search(pattern),
  }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index);
  return firstMatch?.hexColor;
}
