import fc from 'fast-check';

import { serializeStoredJson } from './storedJson';

it('escapes the few characters of an English text that are not ASCII', () => {
  expect(serializeStoredJson('The EMI of the home loan is ₹34,200')).toBe(
    '"The EMI of the home loan is \\u20b934,200"',
  );
});

it('leaves a Hindi text unescaped', () => {
  expect(serializeStoredJson('असली कागज़ बैंक में हैं')).toBe('"असली कागज़ बैंक में हैं"');
});

it('parses back to the same text for any characters', () => {
  const asciiPadding = 'x'.repeat(200);
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      const value = { text: `\\${text}`, asciiPadding };
      expect(JSON.parse(serializeStoredJson(value))).toEqual(value);
    }),
    { seed: 1 },
  );
});
