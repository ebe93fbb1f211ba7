import { maskIdentifier } from '../../../domain/items/identifiers';
import { isNomineeMissing } from '../../../domain/items/nominees';
import { MASKED_AMOUNT } from '../../../domain/money';
import { joinParts } from '../../../domain/text';
import type { ItemContent } from '../../../domain/vaultContent';
import { type DisplayContext, listFieldValues } from '../../Vault/text/displayFields';
import { listNomineeShares } from '../summary/summaryText';

export interface PrintOptions {
  hasFullIdentifiers: boolean;
  hasAmounts: boolean;
  hasNotes: boolean;
  hasGuides: boolean;
}

export const DEFAULT_PRINT_OPTIONS: PrintOptions = {
  hasFullIdentifiers: false,
  hasAmounts: false,
  hasNotes: false,
  hasGuides: true,
};

/** Three or more groups of four digits, or a run of digits that is longer than a postal code. */
const LONG_NUMBER_PATTERN = /[\d०-९]{4}(?:[ -][\d०-९]{4}){2,}|[\d०-९]{7,}/g;

const NUMBER = '[\\d०-९]+(?:[,.][\\d०-९]+)*';
const UNIT = ' ?(?:(?:lakhs?|lacs?|crores?|cr|rupees)\\b|लाख|करोड़?|हज़?ार|रुपये|रुपए|/-)';
const CURRENCY = '(?:₹|\\b(?:rs\\.?|inr)|रु\\.?) ?';
/** A number needs a currency or a unit to count, so that plot and survey numbers stay readable. */
const AMOUNT_PATTERN = new RegExp(`${CURRENCY}${NUMBER}(?:${UNIT})*|${NUMBER}(?:${UNIT})+`, 'gi');

/** People also write account numbers and amounts in titles and in other text fields. */
export function maskFreeText(text: string, options: PrintOptions): string {
  const printedText = options.hasAmounts ? text : text.replace(AMOUNT_PATTERN, MASKED_AMOUNT);
  return options.hasFullIdentifiers
    ? printedText
    : printedText.replace(LONG_NUMBER_PATTERN, number => maskIdentifier(number));
}

type FieldValue = ReturnType<typeof listFieldValues>[number];

function isPrinted({ field }: FieldValue, { payload }: ItemContent, options: PrintOptions) {
  if (field.type === 'amount' || field.key === 'valuation_date') {
    return options.hasAmounts;
  }
  if (field.type === 'people') {
    // The owner alone is the default, and is already named in the title.
    return field.key !== 'holders' || Boolean(payload.holders?.some(({ name }) => name !== null));
  }
  // Notes can be longer than a page, so they are printed below the fields.
  return field.key !== 'notes';
}

function getPrintedText({ field, text, maskedText }: FieldValue, options: PrintOptions): string {
  if (field.type === 'identifier') {
    return options.hasFullIdentifiers ? text : (maskedText ?? text);
  }
  return field.type === 'phone' ? text : maskFreeText(text, options);
}

export function listPrintedFields(
  item: ItemContent,
  context: DisplayContext,
  options: PrintOptions,
): { label: string; text: string }[] {
  const { t } = context;
  const nomineeText = isNomineeMissing(item)
    ? t('preparedness.nominees.missing')
    : joinParts(listNomineeShares(t, item.payload));

  return [
    ...listFieldValues(item, context)
      .filter(value => isPrinted(value, item, options))
      .map(value => ({ label: value.label, text: getPrintedText(value, options) })),
    ...(nomineeText ? [{ label: t('categories.fields.nominees'), text: nomineeText }] : []),
  ];
}
