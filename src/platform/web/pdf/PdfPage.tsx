import type { PDFPageProxy } from 'pdfjs-dist';
import { type CSSProperties, useEffect, useRef } from 'react';

/** Safari on iOS leaves a canvas blank above 4096 x 4096 pixels. */
const MAX_CANVAS_PIXELS = 4096 * 4096;

interface PdfPageProps {
  page: PDFPageProxy;
  /** In CSS pixels. */
  width: number;
  height: number;
}

/** Draws one page. Its text is the canvas's fallback content, which screen readers read. */
export function PdfPage({ page, width, height }: PdfPageProps) {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const pixelRatio = Math.min(devicePixelRatio, Math.sqrt(MAX_CANVAS_PIXELS / (width * height)));
    const scale = (width * pixelRatio) / page.getViewport({ scale: 1 }).width;
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.cssText = 'display: block; width: 100%; height: 100%';

    const renderTask = page.render({ canvas, viewport });
    // The previous canvas stays on screen until this one is drawn, so zooming does not flicker.
    Promise.all([page.getTextContent(), renderTask.promise]).then(
      ([{ items }]) => {
        canvas.textContent = items.map(item => ('str' in item ? item.str : '')).join(' ');
        containerRef.current?.replaceChildren(canvas);
      },
      // A cancelled task rejects. A page that cannot be drawn stays blank and the rest still show.
      () => {},
    );
    return () => renderTask.cancel();
  }, [page, width, height]);

  return <div ref={containerRef} style={containerStyle} />;
}

const containerStyle: CSSProperties = { width: '100%', height: '100%' };
