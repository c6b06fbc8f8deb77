import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { z } from 'zod';

const ENTRY_POINT = path.join(import.meta.dirname, 'server-main.ts');
const MAX_CRASH_COUNT = 10;

const logLineSchema = z.object({ msg: z.string(), err: z.object({ message: z.string().optional() }).optional() });

/** A server in a child process, restarted after each exit as a service manager would. */
export class ServerProcess {
  /** The `application_name` of the process's database connections. */
  readonly name: string;
  readonly errorMessages = new Set<string>();
  /** Null while the process is down, so that no request goes to a port that it no longer owns. */
  url: string | null = null;
  crashCount = 0;
  readonly #arguments: string[];
  #child: ChildProcess;
  #isStopped = false;

  constructor(name: string, databaseUrl: string, providerUrl: string) {
    const namedDatabaseUrl = new URL(databaseUrl);
    namedDatabaseUrl.searchParams.set('application_name', name);
    this.name = name;
    this.#arguments = [namedDatabaseUrl.href, providerUrl];
    this.#child = this.#startChild();
  }

  kill() {
    this.url = null;
    this.#child.kill('SIGKILL');
  }

  [Symbol.dispose]() {
    this.#isStopped = true;
    this.kill();
  }

  #startChild() {
    const child = fork(ENTRY_POINT, this.#arguments, { execArgv: [], stdio: ['ignore', 'pipe', 'inherit', 'ipc'] });
    if (child.stdout) createInterface(child.stdout).on('line', (line) => this.#recordError(line));
    child.once('message', (url) => (this.url = z.url().parse(url)));
    child.once('exit', () => {
      this.url = null;
      if (!child.killed) this.crashCount += 1;
      if (!this.#isStopped && this.crashCount < MAX_CRASH_COUNT) this.#child = this.#startChild();
    });
    return child;
  }

  #recordError(line: string) {
    const { msg, err } = logLineSchema.parse(JSON.parse(line));
    this.errorMessages.add(err?.message ?? msg);
  }
}
