import type { Command } from 'commander';
import type { RunWithContext } from './run-with-context.ts';

export function addUserCommands(group: Command, runWithContext: RunWithContext): void {}
