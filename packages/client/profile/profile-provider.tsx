import type { Profile } from '@campus-ride/domain/profile/schemas';
import type { ReactElement, ReactNode } from 'react';
import { StartupScreen } from '../session/startup-screen';
import { NameScreen } from './name-screen';
import { useProfileQuery } from './queries';
import { ProfileContext, type NamedProfile } from './use-profile';

function hasName(profile: Profile): profile is NamedProfile {
  return profile.name !== null;
}

/** Renders `children` once the profile has loaded and the first run has asked for a name. */
export function ProfileProvider({ children }: { children: ReactNode }): ReactElement {
  const profileQuery = useProfileQuery();

  if (!profileQuery.data) return <StartupScreen query={profileQuery} />;
  if (!hasName(profileQuery.data)) return <NameScreen />;
  return <ProfileContext value={profileQuery.data}>{children}</ProfileContext>;
}
