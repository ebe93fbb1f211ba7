import type { Language } from './language';
import { groupDigits, PAISE_PER_RUPEE } from './money';

const LAKH = 100_000;
const CRORE = 100 * LAKH;

const ENGLISH_BELOW_TWENTY = `zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const ENGLISH_TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ENGLISH_BELOW_HUNDRED = ENGLISH_BELOW_TWENTY.concat(
  ENGLISH_TENS.flatMap(tens => [
    tens,
    ...ENGLISH_BELOW_TWENTY.slice(1, 10).map(ones => `${tens}-${ones}`),
  ]),
);

/** Hindi numbers below 100 are irregular, so all are listed, ten to a line. */
const HINDI_BELOW_HUNDRED = `शून्य एक दो तीन चार पाँच छह सात आठ नौ
  दस ग्यारह बारह तेरह चौदह पंद्रह सोलह सत्रह अठारह उन्नीस
  बीस इक्कीस बाईस तेईस चौबीस पच्चीस छब्बीस सत्ताईस अट्ठाईस उनतीस
  तीस इकतीस बत्तीस तैंतीस चौंतीस पैंतीस छत्तीस सैंतीस अड़तीस उनतालीस
  चालीस इकतालीस बयालीस तैंतालीस चौवालीस पैंतालीस छियालीस सैंतालीस अड़तालीस उनचास
  पचास इक्यावन बावन तिरपन चौवन पचपन छप्पन सत्तावन अट्ठावन उनसठ
  साठ इकसठ बासठ तिरसठ चौंसठ पैंसठ छियासठ सड़सठ अड़सठ उनहत्तर
  सत्तर इकहत्तर बहत्तर तिहत्तर चौहत्तर पचहत्तर छिहत्तर सतहत्तर अठहत्तर उन्यासी
  अस्सी इक्यासी बयासी तिरासी चौरासी पचासी छियासी सत्तासी अट्ठासी नवासी
  नब्बे इक्यानवे बानवे तिरानवे चौरानवे पंचानवे छियानवे सत्तानवे अट्ठानवे निन्यानवे`.split(/\s+/);

const VOCABULARY = {
  en: {
    belowHundred: ENGLISH_BELOW_HUNDRED,
    scales: { crore: 'crore', lakh: 'lakh', thousand: 'thousand', hundred: 'hundred' },
    rupee: { one: 'rupee', other: 'rupees' },
    paisa: { one: 'paisa', other: 'paise' },
    conjunction: 'and',
  },
  hi: {
    belowHundred: HINDI_BELOW_HUNDRED,
    scales: { crore: 'करोड़', lakh: 'लाख', thousand: 'हज़ार', hundred: 'सौ' },
    rupee: { one: 'रुपया', other: 'रुपये' },
    paisa: { one: 'पैसा', other: 'पैसे' },
    conjunction: 'और',
  },
};

const SCALES = [
  { name: 'crore', size: CRORE },
  { name: 'lakh', size: LAKH },
  { name: 'thousand', size: 1000 },
  { name: 'hundred', size: 100 },
] as const;

function spellNumber(value: number, language: Language): string {
  const { belowHundred, scales } = VOCABULARY[language];
  const scale = SCALES.find(({ size }) => value >= size);
  if (!scale) {
    return belowHundred[value] ?? '';
  }

  const leadingWords = `${spellNumber(Math.floor(value / scale.size), language)} ${scales[scale.name]}`;
  const remainder = value % scale.size;
  return remainder === 0 ? leadingWords : `${leadingWords} ${spellNumber(remainder, language)}`;
}

function spellQuantity(count: number, unit: 'rupee' | 'paisa', language: Language): string {
  const unitWord = VOCABULARY[language][unit][count === 1 ? 'one' : 'other'];
  return `${spellNumber(count, language)} ${unitWord}`;
}

/** Spells non-negative paise: `Five lakh rupees`. */
export function formatAmountInWords(paise: number, language: Language): string {
  const remainder = paise % PAISE_PER_RUPEE;
  const rupees = (paise - remainder) / PAISE_PER_RUPEE;
  const parts = [
    ...(rupees > 0 || remainder === 0 ? [spellQuantity(rupees, 'rupee', language)] : []),
    ...(remainder > 0 ? [spellQuantity(remainder, 'paisa', language)] : []),
  ];
  const words = parts.join(` ${VOCABULARY[language].conjunction} `);

  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Rounds to the rupee below one lakh, and to three significant digits from there: `₹28.4 lakh`. */
export function formatCompactAmount(paise: number, language: Language): string {
  const rupees = Math.round(Math.abs(paise) / PAISE_PER_RUPEE);
  const symbol = paise < 0 && rupees > 0 ? '-₹' : '₹';
  if (rupees < LAKH) {
    return symbol + groupDigits(rupees);
  }

  const { scales } = VOCABULARY[language];
  const roundedRupees = Number(rupees.toPrecision(3));
  if (roundedRupees < CRORE) {
    return `${symbol}${roundedRupees / LAKH} ${scales.lakh}`;
  }
  const crores = roundedRupees / CRORE;
  return `${symbol}${Number.isInteger(crores) ? groupDigits(crores) : crores} ${scales.crore}`;
}
