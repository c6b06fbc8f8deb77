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

/** `content` is the result of `encodeDriverPhoto`. Returns false if the driver already has this photo. */
export async function saveDriverPhoto(database: Database, driverId: string, content: Buffer): Promise<boolean> {
  const photo = { id: randomUUID(), content };
  const savedPhoto = await database
    .insertInto('driverPhotos')
    .values({ driverId, ...photo })
    .onConflict((conflict) =>
      conflict.column('driverId').doUpdateSet(photo).where('driverPhotos.content', '!=', content),
    )
    .returning('id')
    .executeTakeFirst();
  return savedPhoto !== undefined;
}

/** Returns false if the driver has no photo. */
export async function deleteDriverPhoto(database: Database, driverId: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('driverPhotos')
    .where('driverId', '=', driverId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

export function formatPhotoDataUrl(content: Buffer): string {
  return `data:image/webp;base64,${content.toString('base64')}`;
}
