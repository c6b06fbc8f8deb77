import sharp from 'sharp';

export const DRIVERS_CSV = [
  'Name,Email,Phone,Vehicle,Colour,Plate,Seats,Licence expiry',
  'Yaw Darko,yaw@example.com,024 123 4567,Kia Picanto,Silver,GR 1937-25,3,2028-03-31',
  'Abena Boateng,abena@example.com,020 765 4321,Toyota Yaris,Blue,GT 6052-23,,',
].join('\n');

/** A landscape JPEG whose EXIF data names its camera. */
export function createTestPhoto(size = { width: 800, height: 600 }) {
  return sharp({
    create: {
      ...size,
      channels: 3,
      background: 'gray',
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  })
    .withExif({ IFD0: { Model: 'Test camera' } })
    .jpeg()
    .toBuffer();
}

export function buildDriversFileBody(csv = DRIVERS_CSV) {
  return { fileName: 'drivers.csv', contentBase64: Buffer.from(csv).toString('base64') };
}
