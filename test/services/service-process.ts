import { spawn } from 'node:child_process';
import path from 'node:path';

// Debian installs Kannel's programs in these directories, which are not on every user's PATH.
const SEARCH_PATH = [process.env.PATH, '/usr/sbin', '/usr/lib/kannel/test'].join(path.delimiter);

/** Starts `command` and waits until its output matches `readyPattern`. Disposal kills the process. */
export async function startServiceProcess(command: string, commandArguments: string[], readyPattern: RegExp) {
  const child = spawn(command, commandArguments, { env: { PATH: SEARCH_PATH } });
  const processClosed = new Promise((resolve) => child.once('close', resolve));
  let output = '';

  await new Promise<void>((resolve, reject) => {
    function appendOutput(chunk: Buffer) {
      output += chunk.toString();
      if (readyPattern.test(output)) resolve();
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.once('error', (cause) =>
      reject(new Error(`${command} is missing: these tests need kannel, kannel-extras and coturn`, { cause })),
    );
    child.once('close', (exitCode) => reject(new Error(`${command} exited with code ${exitCode}:\n${output}`)));
  });

  return {
    getOutput: () => output,
    async [Symbol.asyncDispose]() {
      child.kill('SIGKILL');
      await processClosed;
    },
  };
}
