import * as z from 'zod';

import { formatCalendarDate } from '../../calendarDate';
import { EMPTY_PAYLOAD } from '../../itemChanges';
import type { Language } from '../../language';
import { formatAmountInput } from '../../money';
import type { ItemContent } from '../../vaultContent';
import {
  CATEGORY_DEFINITIONS,
  CATEGORY_IDS,
  getCategoryDefinition,
  getInitialSubtype,
  listForeignFields,
} from '../categories';
import type { CategoryId } from '../categories/categoryTypes';
import { ALL_FIELDS, type FieldDefinition, type FieldKey } from '../fields';
import { type ItemPayload, type Nominee, nomineeSchema, personSchema } from '../itemPayload';

const nomineeFormSchema = z.object({
  name: z.string(),
  relation: z.string(),
  share: z.string(),
  is_minor: z.boolean(),
  date_of_birth: z.string(),
  guardian_name: z.string(),
  /** The entry that the row started from, which may hold fields of a later release. */
  stored_nominee: nomineeSchema.nullable(),
});

/** What the editor holds: text exactly as typed, valid or not. Drafts are stored in this shape. */
export const itemFormValuesSchema = z.object({
  category_id: z.enum(CATEGORY_IDS),
  title: z.string(),
  institution: z.string(),
  /** By field key. Both cover every field, so a change of category drops no value. */
  texts: z.record(z.string(), z.string()),
  people: z.record(z.string(), z.array(personSchema)),
  nominees: z.array(nomineeFormSchema),
  is_successive_nomination: z.boolean(),
  /** By document id, the links to add (true) or remove (false) once the item is saved. */
  document_links: z.record(z.string(), z.boolean()),
});

export type ItemFormValues = z.infer<typeof itemFormValuesSchema>;
export type NomineeFormValues = z.infer<typeof nomineeFormSchema>;

export function createNomineeFormValues(
  nominee: Nominee | null,
  language: Language,
): NomineeFormValues {
  return {
    name: nominee?.name ?? '',
    relation: nominee?.relation ?? '',
    share: nominee?.share_pct ? String(nominee.share_pct) : '',
    is_minor: Boolean(nominee?.date_of_birth ?? nominee?.guardian_name),
    date_of_birth: nominee?.date_of_birth
      ? formatCalendarDate(nominee.date_of_birth, language)
      : '',
    guardian_name: nominee?.guardian_name ?? '',
    stored_nominee: nominee,
  };
}

function formatFieldInput(
  payload: ItemPayload,
  field: Exclude<FieldDefinition, { type: 'people' }>,
  language: Language,
): string {
  if (field.type === 'amount') {
    const paise = payload[field.key];
    return paise === undefined ? '' : formatAmountInput(paise);
  }
  const text = payload[field.key] ?? '';
  return field.type === 'date' && text ? formatCalendarDate(text, language) : text;
}

export function createFormValues(content: ItemContent, language: Language): ItemFormValues {
  const { payload } = content;
  const values: ItemFormValues = {
    category_id: getCategoryDefinition(content).id,
    title: payload.title,
    institution: payload.institution,
    texts: {},
    people: {},
    nominees: payload.nominees.map(nominee => createNomineeFormValues(nominee, language)),
    is_successive_nomination: payload.is_successive_nomination ?? false,
    document_links: {},
  };
  for (const field of ALL_FIELDS) {
    if (field.type === 'people') {
      values.people[field.key] = payload[field.key] ?? [];
    } else {
      values.texts[field.key] = formatFieldInput(payload, field, language);
    }
  }
  return values;
}

export function createInitialContent(categoryId: CategoryId): ItemContent {
  const definition = CATEGORY_DEFINITIONS[categoryId];
  return {
    kind: definition.kind,
    category: definition.category,
    payload: { ...EMPTY_PAYLOAD, subtype: getInitialSubtype(definition) },
  };
}

function hasFormValue(values: ItemFormValues, key: FieldKey): boolean {
  return Boolean(values.texts[key]?.trim() || values.people[key]?.length);
}

/** The filled fields that the chosen category does not have. */
export function listCarriedFields(values: ItemFormValues): FieldDefinition[] {
  return listForeignFields(CATEGORY_DEFINITIONS[values.category_id]).filter(field =>
    hasFormValue(values, field.key),
  );
}

export function isSuccessiveNomination(
  values: Pick<ItemFormValues, 'category_id' | 'is_successive_nomination'>,
): boolean {
  const mode = CATEGORY_DEFINITIONS[values.category_id].nomination?.mode;
  return mode === 'successive' || (mode === 'choice' && values.is_successive_nomination);
}
