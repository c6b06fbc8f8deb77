import { randomUUID } from 'node:crypto';
import { ApiError } from '@campus-ride/domain/api/api-error';
import sharp from 'sharp';
import type { Database } from '../../database/schema.ts';

const PHOTO_SIZE_PIXELS = 160;
const WEBP_QUALITY = 55;
const MAX_INPUT_PIXELS = 110_000_000;
const INPUT_FORMATS = ['jpeg', 'png', 'webp'];

/** Returns an upright, square WebP of a few KB. sharp copies no metadata, so a camera's GPS position is dropped. */
export async function encodeDriverPhoto(original: Buffer): Promise<Buffer> {
  try {
    const image = sharp(original, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true });
    const { format } = await image.metadata();
    if (!INPUT_FORMATS.includes(format)) throw new Error(`the format is ${format}`);
    return await image
      .resize(PHOTO_SIZE_PIXELS, PHOTO_SIZE_PIXELS)
      .flatten({ background: 'white' })
      .webp({ quality: WEBP_QUALITY })
      .toBuffer();
  } catch (error) {
    throw new ApiError('PHOTO_UNREADABLE', `the photo must be a JPEG, PNG or WebP image (${String(error)})`);
  }
}

/** `content` is the result of `encodeDriverPhoto`. */
export async function saveDriverPhoto(database: Database, driverId: string, content: Buffer): Promise<void> {
  const photo = { id: randomUUID(), content };
  await database
    .insertInto('driverPhotos')
    .values({ driverId, ...photo })
    .onConflict((conflict) => conflict.column('driverId').doUpdateSet(photo))
    .execute();
}

export async function deleteDriverPhoto(database: Database, driverId: string): Promise<void> {
  await database.deleteFrom('driverPhotos').where('driverId', '=', driverId).execute();
}

export function formatPhotoDataUrl(content: Buffer): string {
  return `data:image/webp;base64,${content.toString('base64')}`;
}
