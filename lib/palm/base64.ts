export function decodeBase64(base64: string): Uint8Array {
  const binaryText = atob(base64);
  return new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index));
}

export function toJpegDataUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}
