import fc from 'fast-check';

import { formatAmount, formatAmountInput, parseAmount } from './money';

const PROPERTY_OPTIONS = { seed: 20270110 };
const paiseArbitrary = fc.integer({ min: 0, max: 9_999_999_999_999 });

describe('parseAmount', () => {
  it.each([
    ['0', 0],
    ['500', 50_000],
    ['0.5', 50],
    ['.50', 50],
    ['19.99', 1999],
    ['₹1,00,000', 10_000_000],
    ['₹\u00a01,00,000.00', 10_000_000],
    ['\u200e₹ 12,34,567\u200f', 123_456_700],
    ['1,234,567.50', 123_456_750],
    ['1\u202f00\u202f000', 10_000_000],
    ['Rs. 5,00,000/-', 50_000_000],
    ['Rs.500', 50_000],
    ['RS 500 /- only', 50_000],
    ['INR 50000', 5_000_000],
    ['50000 INR', 5_000_000],
    ['  2,500 rupees\n', 250_000],
    ['5 lakh', 50_000_000],
    ['5 Lacs', 50_000_000],
    ['5L', 50_000_000],
    ['1.15 lakhs', 11_500_000],
    ['1.5 Cr', 1_500_000_000],
    ['Rs. 1.2345 cr.', 1_234_500_000],
    ['1,200 crores', 1_200_000_000_000],
    ['50k', 5_000_000],
    ['1 crore 20 lakh', 1_200_000_000],
    ['५,००,०००', 50_000_000],
    ['रु. १२३.५०', 12_350],
    ['२.५ लाख रुपये', 25_000_000],
    ['1 करो\u095c', 1_000_000_000],
    ['50 हजार', 5_000_000],
    ['৫০০', 50_000],
  ])('reads %j as %d paise', (text, expectedPaise) => {
    expect(parseAmount(text)).toBe(expectedPaise);
  });

  it.each([
    '',
    ' ',
    '.',
    '₹',
    'lakh',
    'NIL',
    '1,5',
    '1,50',
    '0,500',
    '12.345',
    '1.00.000',
    '1.234,56',
    '1,00,00',
    '12,34,567,890',
    '1,,000',
    '10 20',
    '-500',
    '(500)',
    '$500',
    '1e5',
    '1.20816E+15',
    '5m',
    '1,5 lakh',
    '5-6 lakh',
    '1 lakh 50',
    '1 lakh crore',
    '5 lakh 5 lakh',
    '1.234567k',
    '50%',
    '99999999999999999999',
  ])('returns null for %j', text => {
    expect(parseAmount(text)).toBeNull();
  });

  it.each([formatAmount, formatAmountInput])('reads back any output of %p', format => {
    fc.assert(
      fc.property(paiseArbitrary, paise => {
        expect(parseAmount(format(paise))).toBe(paise);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('multiplies any decimal number of lakhs exactly', () => {
    fc.assert(
      fc.property(fc.nat(99_999), hundredths => {
        expect(parseAmount(`${hundredths / 100} lakh`)).toBe(hundredths * 100_000);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns null or non-negative integer paise for any text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0159.,- /klcr₹५') });
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(String(parseAmount(text))).toMatch(/^(null|\d+)$/);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatAmount', () => {
  it.each([
    [0, '₹0.00'],
    [5, '₹0.05'],
    [123_456_700, '₹12,34,567.00'],
    [9_999_999_999_999, '₹99,99,99,99,999.99'],
    [-150_000, '-₹1,500.00'],
  ])('formats %d paise as %s', (paise, expectedText) => {
    expect(formatAmount(paise)).toBe(expectedText);
  });

  it('groups digits as the en-IN locale does', () => {
    const reference = new Intl.NumberFormat('en-IN', { style: 'currency', currency: 'INR' });
    fc.assert(
      fc.property(paiseArbitrary, paise => {
        expect(formatAmount(paise)).toBe(reference.format(paise / 100));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
