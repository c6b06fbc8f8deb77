import { z } from 'zod';
import { InputFileError, readInputFile } from './input-file.ts';

function parseJson(filePath: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputFileError([{ filePath, message: `the file is not valid JSON (${String(error)})` }]);
  }
}

export function parseJsonValue<Value>(filePath: string, json: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(json);
  if (result.success) return result.data;

  throw new InputFileError(
    result.error.issues.map(({ path, message }) => ({
      filePath,
      message: path.length === 0 ? message : `${z.core.toDotPath(path)}: ${message}`,
    })),
  );
}

export async function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Promise<Value> {
  const text = new TextDecoder().decode(await readInputFile(filePath));
  return parseJsonValue(filePath, parseJson(filePath, text), schema);
}
