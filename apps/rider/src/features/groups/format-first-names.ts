import { getFirstName } from '@campus-ride/domain/text/get-first-name';

/** For example `Esi, Yaw and Kofi`. Hermes has no `Intl.ListFormat`. */
export function formatFirstNames(people: { name: string }[]): string {
  const firstNames = people.map(({ name }) => getFirstName(name));
  return [firstNames.slice(0, -1).join(', '), firstNames.at(-1)].filter(Boolean).join(' and ');
}
