import { getScreenContext } from './screenContext';

const OWNER = { vaultId: 'own-vault', shareIds: ['outgoing-share'] };

describe('getScreenContext', () => {
  it.each([
    ['own_records', 'Vault', undefined],
    ['own_records', 'ItemDetail', { vaultId: 'own-vault' }],
    ['own_records', 'ShareDetail', { shareId: 'outgoing-share' }],
    ['own_records', 'Family', { section: 'sharing' }],
    ['shared_records', 'ItemDetail', { vaultId: 'other-vault' }],
    ['shared_records', 'ShareDetail', { shareId: 'incoming-share' }],
    ['shared_records', 'Family', { section: 'shared_with_me' }],
    ['shared_records', 'PreparednessSummary', { vaultId: 'other-vault' }],
    ['form', 'ItemEditor', { vaultId: 'own-vault' }],
    ['other', 'Plan', undefined],
  ])('returns %s for %s with %j', (expected, name, params) => {
    expect(getScreenContext({ name, params }, OWNER)).toBe(expected);
  });
});
