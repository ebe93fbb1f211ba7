import fc from 'fast-check';

import { createTestItemContent, createTestNominee } from '../../../testing/itemFactory';
import { MAX_NOMINEES_PER_ITEM } from '../limits';
import {
  appendShare,
  isMinor,
  isNomineeMissing,
  parseShare,
  removeShare,
  splitEqually,
  sumShares,
} from './nominees';

const PROPERTY_OPTIONS = { seed: 20270110 };

describe('shares', () => {
  it('splits three ways as 33.34, 33.33 and 33.33', () => {
    expect(splitEqually(3)).toEqual(['33.34', '33.33', '33.33']);
  });

  it('splits any number of nominees into exactly 100', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_NOMINEES_PER_ITEM }), count => {
        expect(sumShares(splitEqually(count))).toBe(10_000);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('adds any two-decimal shares without floating-point error', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 10_000 })), basisPoints => {
        const shareTexts = basisPoints.map(value => String(value / 100));
        expect(sumShares(shareTexts)).toBe(basisPoints.reduce((sum, value) => sum + value, 0));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(['60', '60%', ' 60 % ', '60.00', '६०'])('reads %j as 60 percent', text => {
    expect(parseShare(text)).toBe(6000);
  });

  it.each(['', '0', '-5', '100.01', '33.333', '1/3', '33,33'])('refuses the share %j', text => {
    expect(parseShare(text)).toBeNull();
  });

  it('keeps an equal split equal when a nominee is added', () => {
    expect(appendShare(['50', '50'])).toEqual(['33.34', '33.33', '33.33']);
  });

  it('gives the whole share to the last remaining nominee', () => {
    expect(removeShare(['60', '40'], 0)).toEqual(['100']);
  });

  it('keeps typed shares when one of several nominees is removed', () => {
    expect(removeShare(['50', '30', '20'], 2)).toEqual(['50', '30']);
  });

  it('offers the remainder to a nominee added after typed shares', () => {
    expect(appendShare(['60'])).toEqual(['60', '40']);
  });
});

describe('isMinor', () => {
  it('is false from the eighteenth birthday, even with a guardian on record', () => {
    const nominee = createTestNominee({ date_of_birth: '2009-01-10', guardian_name: 'Arjun' });

    expect(isMinor(nominee, '2027-01-10')).toBe(false);
  });
});

describe('isNomineeMissing', () => {
  it.each([
    ['bank_account', true],
    ['property', false],
    ['loan', false],
  ] as const)('for a %s without nominees is %s', (category, expectedResult) => {
    expect(isNomineeMissing(createTestItemContent({ category }))).toBe(expectedResult);
  });
});
