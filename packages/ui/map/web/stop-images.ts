import type { Map as MapLibreMap } from 'maplibre-gl';
import type { Colors } from '../../theme/colors';
import { STOP_DISC_PATH, STOP_SYMBOL_SIZE, STOP_SYMBOLS } from '../stop-symbols';

const PIXEL_RATIO = 2;
const IMAGE_SIZE = STOP_SYMBOL_SIZE * PIXEL_RATIO;

/** Adds an image named after each stop category, and returns a function that removes them. */
export function addStopImages(map: MapLibreMap, colors: Colors): () => void {
  const context = new OffscreenCanvas(IMAGE_SIZE, IMAGE_SIZE).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas returned no 2d context');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);

  for (const [category, { color, glyphPath }] of Object.entries(STOP_SYMBOLS)) {
    context.clearRect(0, 0, STOP_SYMBOL_SIZE, STOP_SYMBOL_SIZE);
    context.fillStyle = colors[color];
    context.fill(new Path2D(STOP_DISC_PATH));
    context.fillStyle = colors.background;
    context.fill(new Path2D(glyphPath));
    map.addImage(category, context.getImageData(0, 0, IMAGE_SIZE, IMAGE_SIZE), { pixelRatio: PIXEL_RATIO });
  }
  return (): void => Object.keys(STOP_SYMBOLS).forEach((category) => map.removeImage(category));
}
