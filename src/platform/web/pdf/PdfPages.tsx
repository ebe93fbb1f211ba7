import type { PDFPageProxy } from 'pdfjs-dist';
import { type CSSProperties, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useRef, useState } from 'react';

import type { PdfViewerProps } from '../../componentTypes';
import { computePageLayouts, findCurrentPageNumber, isNearViewport, PAGE_GAP } from './pageLayout';
import { PdfPage } from './PdfPage';

/** Keeps a page readable at zoom 1 in a desktop window. */
const MAX_FITTED_PAGE_WIDTH = 900;

interface PdfPagesProps extends Pick<PdfViewerProps, 'zoom' | 'onPageChange'> {
  pages: PDFPageProxy[];
  viewportSize: { width: number; height: number };
}

function getAspectRatio(page: PDFPageProxy): number {
  const { width, height } = page.getViewport({ scale: 1 });
  return height / width;
}

export function PdfPages({ pages, viewportSize, zoom, onPageChange }: PdfPagesProps) {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [scrollTop, setScrollTop] = useState(0);

  const fittedWidth = Math.min(viewportSize.width - 2 * PAGE_GAP, MAX_FITTED_PAGE_WIDTH);
  const pageWidth = Math.round(fittedWidth * zoom);
  const layouts = computePageLayouts(pages.map(getAspectRatio), pageWidth);
  const pageNumber = findCurrentPageNumber(layouts, scrollTop, viewportSize.height);

  const reportPage = useEffectEvent(onPageChange);
  useEffect(() => {
    reportPage(pageNumber, pages.length);
  }, [pageNumber, pages.length]);

  // Keeps the same part of the document in view when the pages change size.
  const previousPageWidth = useRef(pageWidth);
  const restoreScrollPosition = useEffectEvent(() => {
    const top = (scrollTop * pageWidth) / previousPageWidth.current;
    scrollerRef.current?.scrollTo({ top, left: (pageWidth - viewportSize.width) / 2 });
    setScrollTop(top);
    previousPageWidth.current = pageWidth;
  });
  useLayoutEffect(() => restoreScrollPosition(), [pageWidth]);

  return (
    <div
      ref={scrollerRef}
      role="document"
      tabIndex={0}
      style={scrollerStyle}
      onScroll={event => setScrollTop(event.currentTarget.scrollTop)}
    >
      {pages.map((page, index) => {
        const layout = layouts[index];
        return (
          layout && (
            <div key={index} style={{ ...pageStyle, width: pageWidth, height: layout.height }}>
              {isNearViewport(layout, scrollTop, viewportSize.height) && (
                <PdfPage page={page} width={pageWidth} height={layout.height} />
              )}
            </div>
          )
        );
      })}
    </div>
  );
}

const scrollerStyle: CSSProperties = { position: 'absolute', inset: 0, overflow: 'auto' };

const pageStyle: CSSProperties = {
  margin: `${PAGE_GAP}px auto`,
  background: 'white',
  boxShadow: '0 1px 4px rgb(0 0 0 / 25%)',
};
