import { fork, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { z } from 'zod';

const ENTRY_POINT = path.join(import.meta.dirname, 'server-main.ts');
const MAX_CRASH_COUNT = 10;

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('listening'), url: z.url(), backdatedUrl: z.url() }),
  z.object({ type: z.literal('log'), line: z.string() }),
]);

const errorSchema = z.object({ message: z.string().optional() });
const logLineSchema = z.object({
  msg: z.string(),
  err: errorSchema.extend({ cause: errorSchema.optional() }).optional(),
});

function formatLogLine(line: string) {
  const { msg, err } = logLineSchema.parse(JSON.parse(line));
  return [msg, err?.message, err?.cause?.message].filter(Boolean).join(': ');
}

/** A server in a child process, restarted after each exit as a service manager would. */
export class ServerProcess {
  readonly errorMessages = new Set<string>();
  /** The `application_name` of the current child's database connections. Each restart gets a new one. */
  applicationName = '';
  /** Null while the process is down, so that no request goes to a port that it no longer owns. */
  url: string | null = null;
  /** The origin of `startBackdatedApi`. It is valid only while `url` is set. */
  backdatedUrl = '';
  isFrozen = false;
  /** Each exit that `kill` did not cause. */
  readonly crashes: { code: number | null; signal: string | null }[] = [];
  readonly #databaseUrl: URL;
  readonly #providerUrl: string;
  #child: ChildProcess;
  #isStopped = false;

  constructor(databaseUrl: string, providerUrl: string) {
    this.#databaseUrl = new URL(databaseUrl);
    this.#providerUrl = providerUrl;
    this.#child = this.#startChild();
  }

  kill() {
    this.url = null;
    this.#child.kill('SIGKILL');
  }

  freeze() {
    this.isFrozen = true;
    this.#child.kill('SIGSTOP');
  }

  resume() {
    this.isFrozen = false;
    this.#child.kill('SIGCONT');
  }

  [Symbol.dispose]() {
    this.#isStopped = true;
    this.kill();
  }

  #startChild() {
    this.applicationName = randomUUID();
    this.#databaseUrl.searchParams.set('application_name', this.applicationName);

    const child = fork(ENTRY_POINT, [this.#databaseUrl.href, this.#providerUrl], { execArgv: [] });
    child.on('message', (data) => {
      const message = messageSchema.parse(data);
      if (message.type === 'listening') {
        this.url = message.url;
        this.backdatedUrl = message.backdatedUrl;
      } else {
        this.errorMessages.add(formatLogLine(message.line));
      }
    });
    child.once('exit', (code, signal) => {
      this.url = null;
      if (!child.killed || signal !== 'SIGKILL') this.crashes.push({ code, signal });
      if (!this.#isStopped && this.crashes.length < MAX_CRASH_COUNT) this.#child = this.#startChild();
    });
    return child;
  }
}
