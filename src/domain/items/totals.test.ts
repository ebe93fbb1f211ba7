import { createTestItem } from '../../../testing/itemFactory';
import type { ItemPayload } from './itemPayload';
import { computeVaultTotals, listSecuredLoans } from './totals';

const OWNER_NAME = 'Meera Nair';

function createPolicy(payload: Partial<ItemPayload>) {
  return createTestItem({ category: 'insurance_life', payload });
}

function createLoan(payload: Partial<ItemPayload>) {
  return createTestItem({ kind: 'liability', category: 'loan', payload });
}

describe('computeVaultTotals', () => {
  it('subtracts the debt from the estimated value', () => {
    const items = [
      createTestItem({ payload: { value_inr: 500 } }),
      createLoan({ outstanding_inr: 800 }),
    ];

    expect(computeVaultTotals(items, OWNER_NAME).netWorthPaise).toBe(-300);
  });

  it('counts the surrender value of a policy as wealth, and never its sum assured', () => {
    const items = [createPolicy({ sum_assured_inr: 9000, value_inr: 100 })];

    expect(computeVaultTotals(items, OWNER_NAME).estimatedValue.paise).toBe(100);
  });

  it('adds health cover, insured value and entitlements to no total', () => {
    const items = [
      createTestItem({ category: 'insurance_health', payload: { sum_assured_inr: 100 } }),
      createTestItem({ category: 'insurance_vehicle', payload: { insured_value_inr: 100 } }),
      createTestItem({ kind: 'entitlement', category: 'other', payload: { benefit_inr: 100 } }),
    ];

    expect(computeVaultTotals(items, OWNER_NAME)).toEqual(computeVaultTotals([], OWNER_NAME));
  });

  it('ignores an amount carried over from an earlier category', () => {
    const items = [createLoan({ value_inr: 100 })];

    expect(computeVaultTotals(items, OWNER_NAME).estimatedValue.paise).toBe(0);
  });

  it('counts an empty value as missing, but not a zero, a term plan or a will', () => {
    const items = [
      createTestItem(),
      createTestItem({ payload: { value_inr: 0 } }),
      createPolicy({ sum_assured_inr: 100 }),
      createTestItem({ category: 'other', payload: { subtype: 'will' } }),
    ];

    expect(computeVaultTotals(items, OWNER_NAME).estimatedValue.missingCount).toBe(1);
  });

  it('totals life cover per person, however the name was spelt', () => {
    const items = [
      createPolicy({ sum_assured_inr: 1, life_assured: [{ name: 'Arjun Nair' }] }),
      createPolicy({ sum_assured_inr: 2, life_assured: [{ name: 'arjun  nair' }] }),
      createPolicy({ sum_assured_inr: 10 }),
      createPolicy({ sum_assured_inr: 20, life_assured: [{ name: OWNER_NAME }] }),
    ];

    expect(computeVaultTotals(items, OWNER_NAME).lifeCovers).toEqual([
      { person: { name: null }, paise: 30, missingCount: 0 },
      { person: { name: 'Arjun Nair' }, paise: 3, missingCount: 0 },
    ]);
  });

  it("leaves a spouse's policy out of the owner's life cover", () => {
    const items = [createPolicy({ sum_assured_inr: 100, life_assured: [{ name: 'Arjun Nair' }] })];

    expect(computeVaultTotals(items, OWNER_NAME).ownerLifeCover.paise).toBe(0);
  });

  it('allocates the value by group, largest first', () => {
    const items = [
      createTestItem({ payload: { value_inr: 1 } }),
      createTestItem({ category: 'fixed_deposit', payload: { value_inr: 2 } }),
      createTestItem({ category: 'property', payload: { value_inr: 9 } }),
    ];

    expect(computeVaultTotals(items, OWNER_NAME).allocation).toEqual([
      { group: 'property', paise: 9 },
      { group: 'bank', paise: 3 },
    ]);
  });
});

describe('listSecuredLoans', () => {
  it('returns only the loans that are secured on the asset', () => {
    const flat = createTestItem({ category: 'property' });
    const homeLoan = createLoan({ secured_on_item_id: flat.id });

    expect(listSecuredLoans([flat, homeLoan, createLoan({})], flat.id)).toEqual([homeLoan]);
  });
});
