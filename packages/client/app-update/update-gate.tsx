import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { UpdateScreen } from './update-screen';

interface UpdateGateProps {
  /** The default has no SOS button, for use where the profile and the campus are not loaded. */
  updateScreen?: ReactElement;
  children: ReactElement;
}

/** Replaces `children` with `updateScreen` while the app is below the server's minimum version. */
export function UpdateGate({ updateScreen = <UpdateScreen />, children }: UpdateGateProps): ReactElement {
  const isUpdateRequired = useStore(useAppRuntime().isUpdateRequired);
  return isUpdateRequired ? updateScreen : children;
}
