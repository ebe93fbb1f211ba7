import {
  canRequestReview,
  DISRUPTION_COOLDOWN_MS,
  type ReviewConditions,
  SETTLE_DELAY_MS,
  SUCCESS_WINDOW_MS,
} from './reviewTiming';

function createConditions(overrides: Partial<ReviewConditions>): ReviewConditions {
  return {
    msSinceSuccess: 3000,
    msSinceDisruption: null,
    msSinceScreenChange: 3000,
    screenContext: 'own_records',
    isUnlocked: true,
    isOnline: true,
    isInForeground: true,
    hasOpenDialog: false,
    hasUnresolvedError: false,
    ...overrides,
  };
}

describe('canRequestReview', () => {
  it.each<[string, Partial<ReviewConditions>]>([
    ['as soon as the screen has settled', { msSinceScreenChange: SETTLE_DELAY_MS }],
    ['at the end of the success window', { msSinceSuccess: SUCCESS_WINDOW_MS }],
    ['when the disruption cooldown ends', { msSinceDisruption: DISRUPTION_COOLDOWN_MS }],
  ])('is true %s', (_title, overrides) => {
    expect(canRequestReview(createConditions(overrides))).toBe(true);
  });

  it.each<[string, Partial<ReviewConditions>]>([
    ['without a success', { msSinceSuccess: null }],
    ['1 ms after the success window', { msSinceSuccess: SUCCESS_WINDOW_MS + 1 }],
    ['1 ms before the screen has settled', { msSinceScreenChange: SETTLE_DELAY_MS - 1 }],
    ['1 ms before the disruption cooldown ends', { msSinceDisruption: DISRUPTION_COOLDOWN_MS - 1 }],
    ['over a form', { screenContext: 'form' }],
    ["over another person's records", { screenContext: 'shared_records' }],
    ['over any other screen', { screenContext: 'other' }],
    ['in onboarding or the lock flow', { isUnlocked: false }],
    ['offline', { isOnline: false }],
    ['in the background', { isInForeground: false }],
    ['over a dialog', { hasOpenDialog: true }],
    ['while an error is unresolved', { hasUnresolvedError: true }],
  ])('is false %s', (_title, overrides) => {
    expect(canRequestReview(createConditions(overrides))).toBe(false);
  });
});
