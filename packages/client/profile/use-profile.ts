import type { Profile } from '@campus-ride/domain/profile/schemas';
import { createContext, use } from 'react';

export type NamedProfile = Profile & { name: string };

export const ProfileContext = createContext<NamedProfile | null>(null);

/** The signed-in user's profile, which is always loaded on a signed-in screen. */
export function useProfile(): NamedProfile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile must be called inside ProfileProvider');
  return profile;
}
