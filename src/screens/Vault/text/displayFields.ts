import type { TFunction } from 'i18next';

import { type CalendarDate, formatCalendarDate } from '../../../domain/calendarDate';
import {
  getCategoryDefinition,
  listCategoryFields,
  listForeignFields,
} from '../../../domain/items/categories';
import type { FieldDefinition } from '../../../domain/items/fields';
import { maskIdentifier } from '../../../domain/items/identifiers';
import type { ItemPayload } from '../../../domain/items/itemPayload';
import { getPeople, getPersonName } from '../../../domain/items/people';
import type { Language } from '../../../domain/language';
import { formatAmount } from '../../../domain/money';
import { joinParts } from '../../../domain/text';
import type { ItemContent } from '../../../domain/vaultContent';
import { getCategoryName, getFieldLabel, getOptionLabel } from './categoryText';
import { describeNominee, formatNomineeShare } from './nomineeText';

export interface DisplayContext {
  t: TFunction;
  language: Language;
  today: CalendarDate;
  ownerName: string;
  /** The items that the reader can open, to name the asset that a loan is secured on. */
  items: readonly { id: string; payload: ItemPayload }[];
}

export interface DisplayField {
  key: string;
  label: string;
  text: string;
  /** Null unless `text` should be hidden until the reader asks for it. */
  maskedText: string | null;
}

function formatFieldValue(
  payload: ItemPayload,
  field: FieldDefinition,
  { t, language, ownerName, items }: DisplayContext,
): string {
  if (field.type === 'people') {
    return getPeople(payload, field)
      .map(person => getPersonName(person, ownerName))
      .join(', ');
  }
  if (field.type === 'amount') {
    const paise = payload[field.key];
    return paise === undefined ? '' : formatAmount(paise);
  }

  const text = payload[field.key];
  if (!text) {
    return '';
  }
  switch (field.type) {
    case 'date':
      return formatCalendarDate(text, language);
    case 'choice':
      return getOptionLabel(t, text);
    case 'asset_link':
      return (
        items.find(item => item.id === text)?.payload.title ?? t('vault.item.unavailableAsset')
      );
    default:
      return text;
  }
}

/** The filled fields of the item's category, followed by any kept from an earlier category. */
export function listFieldValues(
  content: ItemContent,
  context: DisplayContext,
): (DisplayField & { field: FieldDefinition })[] {
  const { payload } = content;
  const definition = getCategoryDefinition(content);
  const carriedFields = listForeignFields(definition).filter(({ key }) => key in payload);

  return [...listCategoryFields(definition), ...carriedFields]
    .map(field => ({ field, text: formatFieldValue(payload, field, context) }))
    .filter(({ text }) => text !== '')
    .map(({ field, text }) => ({
      field,
      key: field.key,
      label: getFieldLabel(context.t, definition.id, field.key),
      text,
      maskedText:
        field.type === 'identifier' && field.isMasked ? maskIdentifier(text, field.format) : null,
    }));
}

function formatNominees(payload: ItemPayload, { t, language, today }: DisplayContext): string {
  return payload.nominees
    .map((nominee, index) =>
      joinParts([
        nominee.name,
        formatNomineeShare(t, nominee.share_pct, index, payload.is_successive_nomination),
        describeNominee(t, nominee, language, today),
      ]),
    )
    .join('\n');
}

/** Everything that an item records, as labelled text. Empty fields are left out. */
export function listDisplayFields(content: ItemContent, context: DisplayContext): DisplayField[] {
  const { t } = context;
  const { payload } = content;
  const categoryId = getCategoryDefinition(content).id;
  const createField = (key: string, label: string, text: string) => ({
    key,
    label,
    text,
    maskedText: null,
  });

  return [
    createField('title', t('categories.fields.title'), payload.title),
    createField('category', t('categories.fields.category'), getCategoryName(t, categoryId)),
    createField(
      'institution',
      t(`categories.types.${categoryId}.institution`),
      payload.institution,
    ),
    ...listFieldValues(content, context),
    createField('nominees', t('categories.fields.nominees'), formatNominees(payload, context)),
  ].filter(({ text }) => text !== '');
}
