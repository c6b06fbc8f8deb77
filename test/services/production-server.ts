import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const ENTRY_POINT = path.join(import.meta.dirname, '../../apps/server/src/main.ts');

function waitForServerUrl(serverProcess: ChildProcess) {
  return new Promise((resolve, reject) => {
    serverProcess.once('exit', (exitCode) => reject(new Error(`the server exited with code ${exitCode}`)));
    createInterface({ input: serverProcess.stdout }).on('line', (line) => {
      const [, url] = /Server listening at ([^"]+)/.exec(line) ?? [];
      if (url) resolve(url);
    });
  });
}

export async function startProductionServer(environment: Record<string, string>) {
  const serverProcess = spawn(process.execPath, [ENTRY_POINT], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(serverProcess, 'exit').then(([code]) => code);

  async function killServer() {
    serverProcess.kill('SIGKILL');
    await exitCode;
  }
  const url = await waitForServerUrl(serverProcess);
  return { serverProcess, environment, exitCode, url, [Symbol.asyncDispose]: killServer };
}
