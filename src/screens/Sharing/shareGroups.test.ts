import { createTestShareView } from '../../../testing/shareFactory';
import { canOpenVault, groupShares } from './shareGroups';

describe('groupShares', () => {
  it('omits an ended share once its address has a newer one', () => {
    const shares = [
      createTestShareView({ record: { state: 'pending' } }),
      createTestShareView({ record: { state: 'revoked' } }),
    ];
    expect(groupShares(shares).endedShares).toEqual([]);
  });

  it('lists only the newest ended share of an address', () => {
    const newest = createTestShareView({ record: { state: 'declined' } });
    const older = createTestShareView({ record: { state: 'revoked' } });
    expect(groupShares([newest, older]).endedShares).toEqual([newest]);
  });
});

describe('canOpenVault', () => {
  const record = { grantee_id: 'grantee' };

  it('is true once the keys are delivered', () => {
    expect(canOpenVault(createTestShareView({ record }), 'grantee')).toBe(true);
  });

  it('is false before the keys are delivered', () => {
    const share = createTestShareView({ record: { ...record, keys_delivered_at: null } });
    expect(canOpenVault(share, 'grantee')).toBe(false);
  });

  it('is false during an emergency delay', () => {
    const share = createTestShareView({ record, emergencyStatus: 'requested' });
    expect(canOpenVault(share, 'grantee')).toBe(false);
  });

  it("is false for a newer account on the grantee's address", () => {
    expect(canOpenVault(createTestShareView({ record }), 'newer-account')).toBe(false);
  });
});
