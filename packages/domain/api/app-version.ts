import { z } from 'zod';

/** The version of both apps. It is part of the JavaScript bundle, so an over-the-air update can raise it. */
export const APP_VERSION = '1.1.0';

/** Raise it with any change to the API that an installed app cannot follow. */
export const DEFAULT_MIN_APP_VERSION = '1.1.0';

/** Every request from an app carries `APP_VERSION` in this header. */
export const APP_VERSION_HEADER = 'x-app-version';

/** Every response to an app below the server's minimum version carries that minimum in this header. */
export const REQUIRED_APP_VERSION_HEADER = 'x-required-app-version';

export const appVersionSchema = z
  .string()
  .trim()
  .regex(/^\d{1,6}\.\d{1,6}\.\d{1,6}$/, { error: 'must have the form 1.2.0', abort: true });

export function isVersionBelow(version: string, minVersion: string): boolean {
  return version.localeCompare(minVersion, 'en', { numeric: true }) < 0;
}
