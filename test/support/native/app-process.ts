import { cleanup } from '@testing-library/react-native';
import { waitUntilAppIdle } from './app-activity';

const exitHandlers: (() => void)[] = [];

/** `handler` stops something that outlives React, but not the app's process. */
export function addExitHandler(handler: () => void) {
  exitHandlers.push(handler);
}

/** `cleanup` alone only unmounts React, as when Android destroys the activity. */
export async function endAppProcess() {
  await cleanup();
  for (const handler of exitHandlers.splice(0)) handler();
  await waitUntilAppIdle();
}
