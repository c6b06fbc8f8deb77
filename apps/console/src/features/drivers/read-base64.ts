export function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('loadend', () => {
      if (typeof reader.result === 'string') resolve(reader.result.split(',')[1] ?? '');
      else reject(new Error(`a blob of ${blob.size} bytes cannot be read`, { cause: reader.error }));
    });
    reader.readAsDataURL(blob);
  });
}
