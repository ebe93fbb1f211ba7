import { createTestItem, createTestNominee } from '../../../testing/itemFactory';
import { createTestTerms } from '../../../testing/shareFactory';
import type { ItemPayload } from '../items/itemPayload';
import type { VaultItem } from '../vaultContent';
import { listReadinessChecks, type OpenShare } from './readinessChecks';

const TODAY = '2027-01-10';

function createShare(overrides: Partial<OpenShare> = {}): OpenShare {
  return {
    id: 'share',
    status: 'active',
    terms: createTestTerms(),
    personName: 'Arjun',
    ...overrides,
  };
}

/** An asset that raises no check unless `payload` does. */
function createAsset(payload: Partial<ItemPayload> = {}, overrides: Partial<VaultItem> = {}) {
  return createTestItem({ ...overrides, payload: { nominees: [createTestNominee()], ...payload } });
}

function createBenefit(payload: Partial<ItemPayload>) {
  return createTestItem({ kind: 'entitlement', category: 'other', payload });
}

function listChecks(items: VaultItem[], shares = [createShare()]) {
  return listReadinessChecks({ items, shares, ownerName: 'Meera Sharma', today: TODAY });
}

describe('item checks', () => {
  it('reports nothing for a complete, shared asset', () => {
    expect(listChecks([createAsset()])).toEqual([]);
  });

  it('reports a bank account without a nominee', () => {
    expect(listChecks([createAsset({ nominees: [] })])).toMatchObject([
      { type: 'missing_nominee' },
    ]);
  });

  it('expects no nominee on property', () => {
    expect(listChecks([createAsset({ nominees: [] }, { category: 'property' })])).toEqual([]);
  });

  it.each([
    ['a minor without a guardian', { date_of_birth: '2009-01-11' }, ['missing_guardian']],
    ['a minor with a guardian', { date_of_birth: '2009-01-11', guardian_name: 'Arjun' }, []],
    ['a nominee who turns 18 today', { date_of_birth: '2009-01-10' }, []],
  ])('judges %s', (_description, nominee, expectedTypes) => {
    const checks = listChecks([createAsset({ nominees: [createTestNominee(nominee)] })]);

    expect(checks.map(check => check.type)).toEqual(expectedTypes);
  });

  it('reports an overdue maturity', () => {
    const item = createAsset({ maturity_date: '2027-01-01' }, { category: 'fixed_deposit' });

    expect(listChecks([item])).toMatchObject([{ deadline: { remainingDayCount: -9 } }]);
  });

  it('gives the next renewal a new id, so that a dismissal does not hide it', () => {
    const [firstId, secondId] = ['2026-01-20', '2027-01-20'].map(
      renewal_date =>
        listChecks([createAsset({ renewal_date }, { id: 'item', category: 'insurance_life' })])[0]
          ?.id,
    );

    expect(firstId).not.toBe(secondId);
  });

  it.each([
    ['2026-01-10', ['stale_value']],
    ['2026-01-11', []],
  ])('judges a value dated %s', (valuation_date, expectedTypes) => {
    const checks = listChecks([createAsset({ value_inr: 100, valuation_date })]);

    expect(checks.map(check => check.type)).toEqual(expectedTypes);
  });

  it('dates an undated value by the last change', () => {
    const item = createAsset({ value_inr: 100 }, { updated_at: Date.UTC(2025, 5, 1, 12) });

    expect(listChecks([item])).toMatchObject([{ type: 'stale_value' }]);
  });
});

describe('suggested benefits', () => {
  const epf = createAsset({}, { category: 'epf' });

  it('suggests EDLI and EPS once for two EPF accounts', () => {
    expect(listChecks([epf, createAsset({}, { category: 'epf' })])).toMatchObject([
      { templateId: 'edli' },
      { templateId: 'eps_pension' },
    ]);
  });

  it('recognises a listed benefit by its template or its title', () => {
    const benefits = [
      createBenefit({ subtype: 'edli' }),
      createBenefit({ title: 'Pension (EPS)' }),
    ];

    expect(listChecks([epf, ...benefits])).toEqual([]);
  });

  it('does not count another member’s benefit', () => {
    const benefit = createBenefit({ subtype: 'edli', holders: [{ name: 'Arjun' }] });

    expect(listChecks([epf, benefit])).toHaveLength(2);
  });
});

describe('sharing checks', () => {
  it('reports a vault without shares once, not for each item', () => {
    expect(listChecks([createAsset(), createAsset()], [])).toMatchObject([
      { type: 'no_trusted_person' },
    ]);
  });

  it('reports the items that no share covers', () => {
    const [sharedItem, privateItem] = [createAsset(), createAsset()];
    const terms = createTestTerms({ scope: 'items', item_ids: [sharedItem.id] });

    expect(listChecks([sharedItem, privateItem], [createShare({ terms })])).toMatchObject([
      { type: 'unshared_item', item: privateItem },
    ]);
  });

  it.each(['pending', 'awaiting_keys', 'key_changed'] as const)('reports a %s share', status => {
    expect(listChecks([createAsset()], [createShare({ status })])).toMatchObject([
      { type: 'incomplete_share', status },
    ]);
  });

  it('does not count a share with an invalid policy as cover', () => {
    expect(listChecks([createAsset()], [createShare({ status: 'invalid_policy' })])).toMatchObject([
      { type: 'incomplete_share' },
      { type: 'unshared_item' },
    ]);
  });
});
