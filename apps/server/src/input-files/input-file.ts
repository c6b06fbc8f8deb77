import { readFile } from 'node:fs/promises';

export interface FileProblem {
  filePath: string;
  /** 1-based, as a spreadsheet numbers its rows. */
  rowNumber?: number;
  message: string;
}

function formatFileProblem({ filePath, rowNumber, message }: FileProblem): string {
  return rowNumber === undefined ? `${filePath}: ${message}` : `${filePath}, row ${rowNumber}: ${message}`;
}

/** Problems in files that the operator supplied. The message has one line for each. */
export class InputFileError extends Error {
  override readonly name = 'InputFileError';
  readonly problems: FileProblem[];

  constructor(problems: FileProblem[]) {
    super(problems.map(formatFileProblem).join('\n'));
    this.problems = problems;
  }
}

export async function readInputFile(filePath: string): Promise<Buffer> {
  try {
    return await readFile(filePath);
  } catch (error) {
    const isMissing = error instanceof Error && 'code' in error && error.code === 'ENOENT';
    const message = isMissing ? 'the file does not exist' : `the file cannot be read (${String(error)})`;
    throw new InputFileError([{ filePath, message }]);
  }
}
