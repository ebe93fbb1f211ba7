import { DAY_MS } from './primitives';
import { isRatingPromptDue, type RatingHistory } from './ratingPolicy';

const NOW = Date.UTC(2027, 0, 10);

function createHistory(overrides: Partial<RatingHistory>): RatingHistory {
  return {
    now: NOW,
    firstSeenAt: NOW - 365 * DAY_MS,
    lastPromptAt: null,
    savedItemCount: 10,
    ...overrides,
  };
}

describe('isRatingPromptDue', () => {
  it.each<[string, Partial<RatingHistory>]>([
    ['exactly 7 days after first use', { firstSeenAt: NOW - 7 * DAY_MS }],
    ['with exactly 3 saved items', { savedItemCount: 3 }],
    ['exactly 90 days after the last prompt', { lastPromptAt: NOW - 90 * DAY_MS }],
  ])('is true %s', (_title, overrides) => {
    expect(isRatingPromptDue(createHistory(overrides))).toBe(true);
  });

  it.each<[string, Partial<RatingHistory>]>([
    ['1 ms before the 7th day ends', { firstSeenAt: NOW - 7 * DAY_MS + 1 }],
    ['with 2 saved items', { savedItemCount: 2 }],
    ['1 ms before the 90th day ends', { lastPromptAt: NOW - 90 * DAY_MS + 1 }],
    ['when first use is in the future', { firstSeenAt: NOW + 30 * DAY_MS }],
    ['when the last prompt is in the future', { lastPromptAt: NOW + 100 * DAY_MS }],
  ])('is false %s', (_title, overrides) => {
    expect(isRatingPromptDue(createHistory(overrides))).toBe(false);
  });
});
