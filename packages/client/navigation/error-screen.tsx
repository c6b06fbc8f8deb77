import { Button } from '@campus-ride/ui/components/buttons/button';
import { ErrorState } from '@campus-ride/ui/components/states/error-state';
import { Screen } from '@campus-ride/ui/layout/screen';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useIsConnected } from '../connection/use-connection-status';
import { useAppRuntime } from '../runtime/app-runtime-context';

/** The `ErrorBoundary` of a route. It reports an error thrown during rendering and lets the user recover. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { services, queryClient } = useAppRuntime();
  const isConnected = useIsConnected();

  useEffect(() => {
    services.errorReporter.reportError(error);
  }, [services, error]);

  function restartScreen(): void {
    // Cached data may be the cause. Without a connection it is kept, since it could not be fetched again.
    if (isConnected) queryClient.removeQueries();
    void retry();
  }

  function restartAtHome(): void {
    router.replace('/');
    restartScreen();
  }

  return (
    <Screen footer={<Button label="Go home" variant="secondary" onPress={restartAtHome} />}>
      <ErrorState
        title="This screen stopped working"
        message="Your rides and your money are safe."
        onRetry={restartScreen}
      />
    </Screen>
  );
}
