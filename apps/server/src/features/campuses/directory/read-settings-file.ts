import { campusConfigSchema } from '@campus-ride/domain/campus-config/schemas';
import { serviceHoursRulesSchema } from '@campus-ride/domain/service-calendar/parse-service-hours';
import { z } from 'zod';
import { parseJsonValue, readJsonFile } from '../../../input-files/read-json-file.ts';

const fileConfigSchema = campusConfigSchema.extend({ serviceHours: serviceHoursRulesSchema }).partial({
  serviceHours: true,
  pickupCapacity: true,
  onCall: true,
  allowedEmailDomains: true,
  commissionPercent: true,
  passSeatEarningsPesewas: true,
});
export type FileConfig = z.infer<typeof fileConfigSchema>;

export interface SettingsFile {
  config: FileConfig;
  /** The paths of the keys that are not settings. */
  unknownKeys: string[];
}

/** The schema strips unknown keys, so these are the keys of `input` that `output` lacks. */
function listUnknownKeys(input: unknown, output: unknown, parentPath: string[] = []): string[] {
  if (typeof input !== 'object' || input === null) return [];
  const outputByKey = new Map<string, unknown>(Object.entries(output ?? {}));

  return Object.entries(input).flatMap(([key, value]) => {
    const keyPath = [...parentPath, key];
    return outputByKey.has(key) ? listUnknownKeys(value, outputByKey.get(key), keyPath) : keyPath.join('.');
  });
}

export async function readSettingsFile(filePath: string): Promise<SettingsFile> {
  const json = await readJsonFile(filePath, z.unknown());
  const config = parseJsonValue(filePath, json, fileConfigSchema);
  return { config, unknownKeys: listUnknownKeys(json, config) };
}
