import { formatAmountInWords, formatCompactAmount } from './amountWords';

describe('formatAmountInWords', () => {
  it.each([
    [0, 'en', 'Zero rupees'],
    [100, 'en', 'One rupee'],
    [50, 'en', 'Fifty paise'],
    [50_000_000, 'en', 'Five lakh rupees'],
    [
      123_456_701,
      'en',
      'Twelve lakh thirty-four thousand five hundred sixty-seven rupees and one paisa',
    ],
    [1_200_000_000_000, 'en', 'One thousand two hundred crore rupees'],
    [50_000_000, 'hi', 'पाँच लाख रुपये'],
    [1_994_507_900, 'hi', 'एक करोड़ निन्यानवे लाख पैंतालीस हज़ार उन्यासी रुपये'],
  ] as const)('spells %d paise in %s as "%s"', (paise, language, expectedText) => {
    expect(formatAmountInWords(paise, language)).toBe(expectedText);
  });
});

describe('formatCompactAmount', () => {
  it.each([
    [4_500_000, 'en', '₹45,000'],
    [48_230_000, 'en', '₹4.82 lakh'],
    [284_000_000, 'en', '₹28.4 lakh'],
    [999_999_900, 'en', '₹1 crore'],
    [1_248_650_000, 'en', '₹1.25 crore'],
    [-284_000_000, 'en', '-₹28.4 lakh'],
    [284_000_000, 'hi', '₹28.4 लाख'],
  ] as const)('shortens %d paise in %s to %s', (paise, language, expectedText) => {
    expect(formatCompactAmount(paise, language)).toBe(expectedText);
  });
});
