import { computePageLayouts, findCurrentPageNumber, isNearViewport } from './pageLayout';

const VIEWPORT_HEIGHT = 800;
// Ten pages of 188 pixels, which start every 200 pixels.
const layouts = computePageLayouts(Array<number>(10).fill(0.5), 376);

test.each([
  ['the first page at the top', 0, 1],
  ['the page in the middle of the viewport', 500, 5],
  ['the last page at the bottom', 1212, 10],
])('reports %s', (_, scrollTop, expectedPageNumber) => {
  expect(findCurrentPageNumber(layouts, scrollTop, VIEWPORT_HEIGHT)).toBe(expectedPageNumber);
});

test('draws only the pages within one viewport of the visible area', () => {
  expect(layouts.filter(layout => isNearViewport(layout, 0, VIEWPORT_HEIGHT))).toHaveLength(8);
});
