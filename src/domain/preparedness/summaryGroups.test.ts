import { createTestItem, createTestNominee } from '../../../testing/itemFactory';
import { groupByInstitution, groupByNominee } from './summaryGroups';

const OWNER_NAME = 'Meera Sharma';
const nominees = [createTestNominee()];

describe('groupByInstitution', () => {
  it('joins the short and former names of one institution', () => {
    const items = ['SBI', 'State Bank of India', 'State Bank of Mysore'].map(institution =>
      createTestItem({ payload: { institution } }),
    );

    expect(groupByInstitution(items)).toMatchObject([{ name: 'State Bank of India', items }]);
  });

  it('puts the will before the alphabetical groups', () => {
    const items = [
      createTestItem({ payload: { institution: 'HDFC Bank' } }),
      createTestItem({ category: 'other', payload: { subtype: 'will', institution: 'Locker' } }),
      createTestItem({ payload: { institution: 'Axis Bank' } }),
    ];

    const names = groupByInstitution(items).map(group => group.name);

    expect(names).toEqual(['Locker', 'Axis Bank', 'HDFC Bank']);
  });
});

describe('groupByNominee', () => {
  it('adds the shares of a name that is spelled in two ways', () => {
    const items = [
      createTestItem({ payload: { value_inr: 1_000, nominees } }),
      createTestItem({
        payload: {
          value_inr: 1_000,
          nominees: [createTestNominee({ name: 'sunita  SHARMA', share_pct: 33.33 })],
        },
      }),
    ];

    expect(groupByNominee(items, OWNER_NAME)).toMatchObject([{ assetPaise: 1_333 }]);
  });

  it('gives an alternate nominee no amount', () => {
    const alternate = createTestNominee({ name: 'Vikram', share_pct: 0 });
    const item = createTestItem({
      payload: {
        value_inr: 1_000,
        is_successive_nomination: true,
        nominees: [...nominees, alternate],
      },
    });

    const [, group] = groupByNominee([item], OWNER_NAME);

    expect(group?.nominations).toMatchObject([{ nominee: alternate, paise: undefined }]);
  });

  it('totals the cover on the owner’s life only, and apart from assets', () => {
    const items = [undefined, [{ name: 'Arjun' }]].map(life_assured =>
      createTestItem({
        category: 'insurance_life',
        payload: { sum_assured_inr: 5_000, value_inr: 100, life_assured, nominees },
      }),
    );

    expect(groupByNominee(items, OWNER_NAME)).toMatchObject([
      { assetPaise: 0, lifeCoverPaise: 5_000 },
    ]);
  });

  it('does not present a health policy’s sum insured as a payout', () => {
    const item = createTestItem({
      category: 'insurance_health',
      payload: { sum_assured_inr: 5_000, nominees },
    });

    expect(groupByNominee([item], OWNER_NAME)[0]?.nominations[0]?.paise).toBeUndefined();
  });
});
