import type { AppUpdater } from '../device-types/device-services';

function installUpdate(): Promise<void> {
  window.location.reload();
  return Promise.resolve();
}

export function createAppUpdater(): AppUpdater {
  // The file names of an exported bundle contain hashes of its content.
  const scripts = Array.from(document.querySelectorAll('script[src*="/_expo/"]'));
  return { bundleId: scripts.map((script) => script.getAttribute('src')).join(), installUpdate };
}
