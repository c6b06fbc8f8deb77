/** The first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const [firstInitial = '', ...otherInitials] = words.map((word) => Array.from(word)[0]);
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}
