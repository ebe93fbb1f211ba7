import { createTestTerms } from '../../../testing/shareFactory';
import type { ShareTerms } from '../shareRecords';
import { needsIdentityCheck } from './identityCheck';

const CHOSEN_ITEMS = createTestTerms({ scope: 'items', item_ids: ['item'] });

function createFullVaultTerms(terms: Partial<ShareTerms> = {}): ShareTerms {
  return createTestTerms({ scope: 'full_vault', permission: 'view', ...terms });
}

it.each([
  ['a new full-vault share', createFullVaultTerms(), null],
  ['widening to the full vault', createFullVaultTerms(), CHOSEN_ITEMS],
  ['allowing edits', createFullVaultTerms({ permission: 'edit' }), createFullVaultTerms()],
  ['removing the delay', createFullVaultTerms(), createFullVaultTerms({ access_delay_days: 7 })],
])('asks for %s', (_title, terms, previousTerms) => {
  expect(needsIdentityCheck(terms, previousTerms)).toBe(true);
});

it.each([
  ['a new share of chosen items', CHOSEN_ITEMS, null],
  ['narrowing to chosen items', CHOSEN_ITEMS, createFullVaultTerms()],
  ['removing edits', createFullVaultTerms(), createFullVaultTerms({ permission: 'edit' })],
  ['adding a delay', createFullVaultTerms({ access_delay_days: 7 }), createFullVaultTerms()],
])('does not ask for %s', (_title, terms, previousTerms) => {
  expect(needsIdentityCheck(terms, previousTerms)).toBe(false);
});
