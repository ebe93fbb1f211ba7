import { MAX_DOCUMENT_BYTES_PER_VAULT } from '../limits';
import { findRestoreLimit } from './restoreLimits';

const createUsage = (overrides = {}) => ({
  asset_count: 0,
  item_count: 0,
  document_bytes: 0,
  ...overrides,
});

test('allows a restore that reaches the asset limit exactly', () => {
  expect(
    findRestoreLimit('free', createUsage({ asset_count: 2 }), createUsage({ asset_count: 3 })),
  ).toBeNull();
});

test('allows a restore without assets into a vault that is over its asset limit', () => {
  expect(
    findRestoreLimit('free', createUsage({ asset_count: 9 }), createUsage({ item_count: 1 })),
  ).toBeNull();
});

test('reports the storage limit before the asset limit', () => {
  const current = createUsage({ document_bytes: MAX_DOCUMENT_BYTES_PER_VAULT });

  const limit = findRestoreLimit(
    'free',
    current,
    createUsage({ asset_count: 9, document_bytes: 1 }),
  );

  expect(limit?.counter).toBe('document_bytes');
});
