/** A native app is already installed on the device. */
export function useServiceWorker(): void {
  return undefined;
}
