import { readFile, stat } from 'node:fs/promises';

const BYTES_PER_MEGABYTE = 1_000_000;
const DEFAULT_MAX_MEGABYTES = 20;
const MAX_EXAMPLES_PER_KIND = 3;
const MAX_LISTED_ROW_NUMBERS = 20;

export interface FileProblem {
  filePath: string;
  /** 1-based, as a spreadsheet numbers its rows. */
  rowNumber?: number;
  message: string;
}

interface SizeLimit {
  maxMegabytes: number;
  formatRefusal: (megabytes: number) => string;
}

const DEFAULT_SIZE_LIMIT: SizeLimit = {
  maxMegabytes: DEFAULT_MAX_MEGABYTES,
  formatRefusal: (megabytes) => `the file is ${megabytes} MB, and the limit is ${DEFAULT_MAX_MEGABYTES} MB`,
};

function formatFileProblem({ filePath, rowNumber, message }: FileProblem): string {
  return rowNumber === undefined ? `${filePath}: ${message}` : `${filePath}, row ${rowNumber}: ${message}`;
}

/** Rows' messages are of one kind if they differ only in their quoted values, emails and numbers. */
function getProblemKind({ filePath, rowNumber, message }: FileProblem): string {
  return `${filePath}: ${rowNumber === undefined ? message : message.replace(/".*"|\S+@\S+|-?[\d.]+/gs, '')}`;
}

function formatProblemsOfKind(problems: FileProblem[]): string[] {
  const [firstOmitted, ...otherOmitted] = problems.slice(MAX_EXAMPLES_PER_KIND);
  if (!firstOmitted || otherOmitted.length === 0) return problems.map(formatFileProblem);

  const rowNumbers = [firstOmitted, ...otherOmitted].flatMap(({ rowNumber }) => rowNumber ?? []);
  const rowList =
    rowNumbers.slice(0, MAX_LISTED_ROW_NUMBERS).join(', ') + (rowNumbers.length > MAX_LISTED_ROW_NUMBERS ? ', …' : '');
  const summary = `${firstOmitted.filePath}: ${otherOmitted.length + 1} more of this kind${rowList && `, in rows ${rowList}`}`;
  return [...problems.slice(0, MAX_EXAMPLES_PER_KIND).map(formatFileProblem), summary];
}

/** One line for each problem, except that a long run of one kind becomes a few examples and a count. */
export function formatFileProblems(problems: FileProblem[]): string[] {
  return [...Map.groupBy(problems, getProblemKind).values()].flatMap(formatProblemsOfKind);
}

/** Problems in files that the operator supplied. */
export class InputFileError extends Error {
  override readonly name = 'InputFileError';
  readonly problems: FileProblem[];

  constructor(problems: FileProblem[]) {
    super(formatFileProblems(problems).join('\n'));
    this.problems = problems;
  }
}

/** Checks the file's size before reading any of it. */
export async function readInputFile(
  filePath: string,
  { maxMegabytes, formatRefusal } = DEFAULT_SIZE_LIMIT,
): Promise<Buffer> {
  function rethrowReadError(error: unknown): never {
    const isMissing = error instanceof Error && 'code' in error && error.code === 'ENOENT';
    const message = isMissing ? 'the file does not exist' : `the file cannot be read (${String(error)})`;
    throw new InputFileError([{ filePath, message }]);
  }

  const { size } = await stat(filePath).catch(rethrowReadError);
  const megabytes = Math.ceil(size / BYTES_PER_MEGABYTE);
  if (megabytes > maxMegabytes) {
    throw new InputFileError([{ filePath, message: formatRefusal(megabytes) }]);
  }
  return readFile(filePath).catch(rethrowReadError);
}
