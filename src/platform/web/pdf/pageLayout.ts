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

/**
 * Returns the 1-based page under a reference line that moves from the top of the viewport to its
 * bottom as the document scrolls, so that the first and the last page can both be current.
 */
export function findCurrentPageNumber(
  layouts: PageLayout[],
  scrollTop: number,
  viewportHeight: number,
): number {
  const lastLayout = layouts.at(-1);
  const contentHeight = lastLayout ? lastLayout.top + lastLayout.height + PAGE_GAP : 0;
  const scrollRange = contentHeight - viewportHeight;
  const referenceLine = scrollRange > 0 ? (scrollTop / scrollRange) * contentHeight : 0;
  return Math.max(1, layouts.filter(layout => layout.top <= referenceLine).length);
}

/** True within one viewport of the visible area. Only those pages hold a canvas. */
export function isNearViewport(layout: PageLayout, scrollTop: number, viewportHeight: number) {
  return (
    layout.top + layout.height > scrollTop - viewportHeight &&
    layout.top < scrollTop + 2 * viewportHeight
  );
}
