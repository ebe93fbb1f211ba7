import { getShortInstitutionName, suggestInstitutions } from './institutions';

describe('suggestInstitutions', () => {
  it('offers Canara Bank for Syndicate and names the former bank', () => {
    expect(suggestInstitutions('Syndicate', ['bank'])).toEqual([
      { name: 'Canara Bank', formerName: 'Syndicate Bank' },
    ]);
  });

  it.each([
    ['s.b.i.', 'State Bank of India'],
    ['bank of india', 'Bank of India'],
    ['baroda', 'Bank of Baroda'],
    ['पंजाब', 'Punjab National Bank'],
  ])('for %j offers %s first', (query, expectedName) => {
    expect(suggestInstitutions(query, ['bank'])[0]?.name).toBe(expectedName);
  });

  it('offers only institutions of the given types', () => {
    expect(suggestInstitutions('sbi', ['life_insurer'])).toEqual([
      { name: 'SBI Life', formerName: null },
    ]);
  });
});

describe('getShortInstitutionName', () => {
  it.each([
    ['State Bank of India', 'SBI'],
    ['Syndicate Bank', 'Syndicate Bank'],
    ['Kerala Gramin Bank', 'Kerala Gramin Bank'],
  ])('shows %s as %s', (name, expectedName) => {
    expect(getShortInstitutionName(name)).toBe(expectedName);
  });
});
