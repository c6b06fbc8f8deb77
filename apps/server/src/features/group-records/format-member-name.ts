import { getFirstName } from '@campus-ride/domain/text/get-first-name';

/** Formats `Esi Boateng` as `Esi B.`. `fullName` is null for a deleted account. */
export function formatMemberName(fullName: string | null): string {
  if (fullName === null) return 'Rider';

  const lastInitial = /\s(\p{L})\S*$/u.exec(fullName)?.[1];
  return lastInitial ? `${getFirstName(fullName)} ${lastInitial}.` : getFirstName(fullName);
}
