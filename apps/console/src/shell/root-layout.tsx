import type { ReactElement } from 'react';
import { useSessionToken } from '../api/session-token';
import { SignInPage } from '../features/sign-in/sign-in-page';
import { SessionProvider } from '../session/session-provider';
import { Shell } from './shell';

/** Sign-in has no address of its own, so a link to a record opens that record afterwards. */
export function RootLayout(): ReactElement {
  const sessionToken = useSessionToken();
  if (sessionToken === null) return <SignInPage />;

  return (
    <SessionProvider key={sessionToken}>
      <Shell />
    </SessionProvider>
  );
}
