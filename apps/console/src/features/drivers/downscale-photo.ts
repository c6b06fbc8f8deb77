import { ApiError } from '@campus-ride/domain/api/api-error';

const MAX_SIDE_PIXELS = 800;
const JPEG_QUALITY = 0.85;

/** A camera's file exceeds nginx's default body limit of 1 MB, and its upload would time out on a slow connection. */
export async function downscalePhoto(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file).catch((error: unknown) => {
    throw new ApiError('PHOTO_UNREADABLE', `${file.name} cannot be decoded (${String(error)})`);
  });
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('the canvas has no 2D context');

  // JPEG has no alpha channel, so transparent pixels would become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
