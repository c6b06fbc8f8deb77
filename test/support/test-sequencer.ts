import { BaseSequencer, type TestSpecification } from 'vitest/node';

const SLOW_FILE_PATTERN = /\/test\/access\/|ledger-properties|seed-campus-history/;

function getPriority({ moduleId }: TestSpecification): number {
  return SLOW_FILE_PATTERN.test(moduleId) ? 1 : 0;
}

/** Without recorded durations Vitest starts large files first, so a short table-driven file would finish last, alone. */
export class SlowFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    return (await super.sort(files)).sort((first, second) => getPriority(second) - getPriority(first));
  }
}
