import { createTestItemContent } from '../../../testing/itemFactory';
import { listUrgentDeadlines } from './deadlines';

describe('listUrgentDeadlines', () => {
  it.each([
    ['2027-01-09', [-1]],
    ['2027-01-10', [0]],
    ['2027-02-09', [30]],
    ['2027-02-10', []],
  ])('on 10 January, for a maturity on %s, counts %j days', (maturity_date, expectedDayCounts) => {
    const deposit = createTestItemContent({
      category: 'fixed_deposit',
      payload: { maturity_date },
    });

    const deadlines = listUrgentDeadlines(deposit, '2027-01-10');

    expect(deadlines.map(deadline => deadline.remainingDayCount)).toEqual(expectedDayCounts);
  });

  it('does not treat an opening date as a deadline', () => {
    const account = createTestItemContent({
      category: 'ppf',
      payload: { opening_date: '2020-04-01' },
    });

    expect(listUrgentDeadlines(account, '2027-01-10')).toEqual([]);
  });
});
