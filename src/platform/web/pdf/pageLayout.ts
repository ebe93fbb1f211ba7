export const PAGE_GAP = 12;

export interface PageLayout {
  top: number;
  height: number;
}

/** Stacks pages of the given height-to-width ratios, each `pageWidth` wide. */
export function computePageLayouts(aspectRatios: number[], pageWidth: number): PageLayout[] {
  let nextTop = PAGE_GAP;
  return aspectRatios.map(aspectRatio => {
    const layout = { top: nextTop, height: Math.round(pageWidth * aspectRatio) };
    nextTop += layout.height + PAGE_GAP;
    return layout;
  });
}

/** Returns the 1-based page in the middle of the viewport, or the first or last at either end. */
export function findCurrentPageNumber(
  layouts: PageLayout[],
  scrollTop: number,
  viewportHeight: number,
): number {
  if (scrollTop <= 0) {
    return 1;
  }
  const isAtEnd = layouts.every(({ top, height }) => top + height <= scrollTop + viewportHeight);
  const viewportMiddle = scrollTop + viewportHeight / 2;
  return isAtEnd ? layouts.length : layouts.filter(({ top }) => top <= viewportMiddle).length;
}

/** True within one viewport of the visible area. Only those pages hold a canvas. */
export function isNearViewport(layout: PageLayout, scrollTop: number, viewportHeight: number) {
  return (
    layout.top + layout.height > scrollTop - viewportHeight &&
    layout.top < scrollTop + 2 * viewportHeight
  );
}
