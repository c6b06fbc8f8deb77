// prettier-ignore
const FIRST_NAMES = [
  'Akosua', 'Kwabena', 'Adwoa', 'Nii', 'Salma', 'Elorm', 'Yaa', 'Kofi', 'Naa', 'Fiifi', 'Abiba', 'Kwaku', 'Dzifa',
  'Mohammed', 'Afia', 'Ekow', 'Maame',
];
// The two lengths are coprime, so consecutive indexes use every pair before one repeats.
// prettier-ignore
const LAST_NAMES = [
  'Appiah', 'Tetteh', 'Mahama', 'Agyeman', 'Asante', 'Ofori', 'Lamptey', 'Adjei', 'Amoako', 'Issah', 'Kpodo', 'Danso',
  'Ansah',
];

const PHONE_PREFIXES = { 'simulated-driver': '+23327', 'simulated-rider': '+23357', 'past-rider': '+23354' };
const SUBSCRIBER_DIGIT_COUNT = 7;

export function generateName(index: number): string {
  return `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
}

/** A development database can hold several campuses, each with people of its own. */
export function createSignInDetails(
  role: keyof typeof PHONE_PREFIXES,
  campusId: string,
  index: number,
): { email: string; phone: string } {
  const campusOffset = parseInt(campusId.slice(0, 4), 16) * 10;
  const digits = String(campusOffset + index).padStart(SUBSCRIBER_DIGIT_COUNT, '0');
  return { email: `${role}-${digits}@example.com`, phone: PHONE_PREFIXES[role] + digits };
}
