import { z } from 'zod';

export const LATITUDE_HEADERS = ['lat', 'latitude'];
export const LONGITUDE_HEADERS = ['lng', 'lon', 'long', 'longitude'];

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(E[+-]?\d+)?$/;

/** Parses `-0.19`, `−0,19` or `0.19° W`. Returns NaN for other text. */
function parseDegrees(text: string, positiveHemisphere: string, negativeHemisphere: string): number {
  // Degrees stay below 1,000, so a comma is never a thousands separator.
  let decimalText = text
    .toUpperCase()
    .replace(/[\s\p{Cf}°]/gu, '')
    .replace(/[−–]/, '-')
    .replace(',', '.');
  if (decimalText.endsWith(positiveHemisphere)) decimalText = `+${decimalText.slice(0, -1)}`;
  if (decimalText.endsWith(negativeHemisphere)) decimalText = `-${decimalText.slice(0, -1)}`;
  return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : NaN;
}

function createDegreesSchema(maxDegrees: number, hemispheres: [string, string]): z.ZodType<number, string> {
  return z
    .string()
    .refine((text) => Math.abs(parseDegrees(text, ...hemispheres)) <= maxDegrees, {
      error: ({ input }) =>
        `must be decimal degrees from -${maxDegrees} to ${maxDegrees}, received ${JSON.stringify(input)}`,
    })
    .transform((text) => parseDegrees(text, ...hemispheres));
}

export const latitudeCellSchema = createDegreesSchema(90, ['N', 'S']);
export const longitudeCellSchema = createDegreesSchema(180, ['E', 'W']);
