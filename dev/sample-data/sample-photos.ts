import type { PhotoStore } from '@/services/app-services';

const WIDTH = 900;
const HEIGHT = 700;

/** Draws one abstract picture of wavy strands for each hue, and returns the photo names. */
export function writeSamplePhotos(photoStore: PhotoStore, hues: number[]): Promise<string[]> {
  return Promise.all(hues.map(async (hue) => photoStore.writePhoto(await drawPhoto(hue))));
}

async function drawPhoto(hue: number): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');

  context.lineWidth = 14;
  for (let x = -300; x < WIDTH + 300; x += 6) {
    context.strokeStyle = `hsl(${hue} 48% ${42 + 14 * Math.sin(x / 70) + 5 * Math.sin(x / 7)}%)`;
    context.beginPath();
    context.moveTo(x, -20);
    context.bezierCurveTo(x + 260, 240, x - 220, 440, x + 80, HEIGHT + 20);
    context.stroke();
  }
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}
