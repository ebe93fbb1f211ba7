import { getDialableNumber, maskIdentifier, matchesFormat } from './identifiers';

describe('matchesFormat', () => {
  it.each([
    ['sbin0001234', 'ifsc', true],
    ['SBINO001234', 'ifsc', false],
    ['1001 2345 6789', 'uan', true],
    ['11001234567', 'pran', false],
    ['IN300214-12345678', 'demat', true],
    ['1.20816E+15', 'demat', false],
    ['DL 3C AB 1234', 'registration', true],
    ['22BH1234AA', 'registration', true],
  ] as const)('for %j as %s is %s', (identifier, format, expectedResult) => {
    expect(matchesFormat(identifier, format)).toBe(expectedResult);
  });
});

describe('maskIdentifier', () => {
  it.each([
    ['0012 3456 4821', '•••• 4821'],
    ['B142', '•••• 42'],
    ['7', '••••'],
  ])('masks %j as %j', (identifier, expectedText) => {
    expect(maskIdentifier(identifier)).toBe(expectedText);
  });

  it("shows all four of a card's last digits", () => {
    expect(maskIdentifier('4821', 'card_last_digits')).toBe('•••• 4821');
  });
});

describe('getDialableNumber', () => {
  it.each([
    ['+91 98200-12345', '+919820012345'],
    ['(022) 2345 6789 / 2345 6780', '02223456789'],
    ['९८२०० १२३४५', '9820012345'],
    ['Ask at the branch', null],
  ])('for %j is %j', (text, expectedNumber) => {
    expect(getDialableNumber(text)).toBe(expectedNumber);
  });
});
