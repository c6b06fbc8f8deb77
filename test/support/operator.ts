import { format } from 'node:util';
import { buildProgram } from '@campus-ride/server/cli/build-program';
import { vi } from 'vitest';
import type { TestApp } from './create-test-app.ts';

/** Returns what the command printed with `console.log`. Pass null as `app` for a command that needs no database. */
export async function runOperatorCommand(app: TestApp | null, commandArguments: string[]) {
  const program = buildProgram((operation) => {
    if (!app) throw new Error('the command requested a database, but app is null');
    return operation(app.context);
  });

  const lines: string[] = [];
  const logSpy = vi.spyOn(console, 'log').mockImplementation((...values) => lines.push(format(...values)));
  try {
    await program.parseAsync(commandArguments, { from: 'user' });
  } finally {
    logSpy.mockRestore();
  }
  return lines.join('\n');
}
