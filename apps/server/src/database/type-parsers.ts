import { TypeOverrides, types } from 'pg';

/** Reads a `date` as `YYYY-MM-DD`, where pg would build a Date in the process's time zone, and a whole-minute `time` as `HH:mm`. */
export function createTypeParsers(): TypeOverrides {
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.DATE, (text) => text);
  typeParsers.setTypeParser(types.builtins.TIME, (text) => text.replace(/:00$/, ''));
  return typeParsers;
}
