const BYTES_PER_MEGABYTE = 1_000_000;

export function formatMegabytes(byteCount: number): string {
  return `${byteCount / BYTES_PER_MEGABYTE} MB`;
}

export function readFileBase64(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('loadend', () => {
      if (typeof reader.result === 'string') resolve(reader.result.split(',')[1] ?? '');
      else reject(new Error(`${file.name} cannot be read`, { cause: reader.error }));
    });
    reader.readAsDataURL(file);
  });
}
