// The legacy build carries the polyfills that browsers more than a few months old need.
import { getDocument, PDFWorker } from 'pdfjs-dist/legacy/build/pdf.mjs';

const WORKER_URL = new URL('pdfjs-dist/legacy/build/pdf.worker.min.mjs', import.meta.url);

/** The decoders that scanned pages need, and the two standard fonts that systems lack. */
const ASSET_URLS: Record<string, URL> = {
  'jbig2.wasm': new URL('pdfjs-dist/wasm/jbig2.wasm', import.meta.url),
  'openjpeg.wasm': new URL('pdfjs-dist/wasm/openjpeg.wasm', import.meta.url),
  'FoxitDingbats.pfb': new URL('pdfjs-dist/standard_fonts/FoxitDingbats.pfb', import.meta.url),
  'FoxitSymbol.pfb': new URL('pdfjs-dist/standard_fonts/FoxitSymbol.pfb', import.meta.url),
};

/** Serves pdf.js its assets from the bundler's hashed URLs, on the app's own origin. */
class BundledAssetFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const url = ASSET_URLS[filename];
    if (url === undefined) {
      throw new Error(`The pdf.js asset ${filename} is not bundled`);
    }
    const response = await fetch(url);
    return new Uint8Array(await response.arrayBuffer());
  }
}

/** pdf.js would start a worker for each document, and never retry after one failed to download. */
function startWorker(): Promise<PDFWorker> {
  const port = new Worker(WORKER_URL, { type: 'module' });
  return new Promise((resolve, reject) => {
    port.addEventListener('message', () => resolve(PDFWorker.create({ port })), { once: true });
    port.addEventListener('error', () => reject(new Error(`${WORKER_URL.href} failed to load`)));
  });
}

let sharedWorker: Promise<PDFWorker> | undefined;

/** The worker lives as long as the page, so only the first document needs a connection. */
export function getSharedWorker(): Promise<PDFWorker> {
  sharedWorker ??= startWorker().catch((error: unknown) => {
    sharedWorker = undefined;
    throw error;
  });
  return sharedWorker;
}

export function loadPdf(worker: PDFWorker, uri: string, password: string | null) {
  return getDocument({
    worker,
    url: uri,
    password: password ?? undefined,
    BinaryDataFactory: BundledAssetFactory,
    isEvalSupported: false,
  });
}
