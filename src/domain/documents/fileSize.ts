const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Uses the same binary units as the limits, so that a file at the limit reads `10 MB`. */
export function formatFileSize(sizeBytes: number): string {
  const kilobyteCount = Math.ceil(sizeBytes / KILOBYTE);
  return kilobyteCount < 1000
    ? `${kilobyteCount} KB`
    : `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}
