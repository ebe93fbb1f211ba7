import type { IdentifierFormat } from './identifiers';
import type { ItemPayload, PayloadKey, Person } from './itemPayload';

type KeyWithValue<Value> = {
  [Key in PayloadKey]: NonNullable<ItemPayload[Key]> extends Value ? Key : never;
}[PayloadKey];

export type AmountKey = KeyWithValue<number>;
export type PeopleKey = Exclude<KeyWithValue<Person[]>, 'nominees'>;
export type TextKey = Exclude<KeyWithValue<string>, 'title' | 'institution'>;
export type FieldKey = AmountKey | PeopleKey | TextKey;

type TextFieldSettings =
  | { type: 'text' | 'long_text' | 'phone' | 'asset_link' }
  /** A number or code that can be copied. A masked one is hidden until the reader reveals it. */
  | { type: 'identifier'; isMasked: boolean; format?: IdentifierFormat }
  /** A deadline is flagged when it is near or past. A past date cannot be later than today. */
  | { type: 'date'; role: 'deadline' | 'past' | 'any' }
  | { type: 'choice'; options: readonly string[] };
type AmountFieldSettings = { type: 'amount' };
/** With `isOwnerByDefault`, an absent list means the vault's owner. */
type PeopleFieldSettings = { type: 'people'; isSingle: boolean; isOwnerByDefault: boolean };

export type FieldDefinition =
  | (TextFieldSettings & { key: TextKey })
  | (AmountFieldSettings & { key: AmountKey })
  | (PeopleFieldSettings & { key: PeopleKey });

export type FieldOfType<Type extends FieldDefinition['type']> = FieldDefinition & { type: Type };

const TEXT = { type: 'text' } as const;
const LONG_TEXT = { type: 'long_text' } as const;
const PHONE = { type: 'phone' } as const;
const AMOUNT = { type: 'amount' } as const;
const MASKED_IDENTIFIER = { type: 'identifier', isMasked: true } as const;
const VISIBLE_IDENTIFIER = { type: 'identifier', isMasked: false } as const;
const DEADLINE = { type: 'date', role: 'deadline' } as const;
const PAST_DATE = { type: 'date', role: 'past' } as const;

/** The type forces an entry for every payload field, so none can be stored without being shown. */
const FIELD_SETTINGS: Record<TextKey, TextFieldSettings> &
  Record<AmountKey, AmountFieldSettings> &
  Record<PeopleKey, PeopleFieldSettings> = {
  subtype: { type: 'choice', options: [] },
  identifier: MASKED_IDENTIFIER,
  notes: LONG_TEXT,
  holders: { type: 'people', isSingle: false, isOwnerByDefault: true },
  branch: TEXT,
  original_location: TEXT,
  contact_name: TEXT,
  contact_phone: PHONE,
  helpline: PHONE,

  value_inr: AMOUNT,
  outstanding_inr: AMOUNT,
  emi_inr: AMOUNT,
  sum_assured_inr: AMOUNT,
  premium_inr: AMOUNT,
  maturity_amount_inr: AMOUNT,
  insured_value_inr: AMOUNT,
  benefit_inr: AMOUNT,

  valuation_date: PAST_DATE,
  renewal_date: DEADLINE,
  maturity_date: DEADLINE,
  opening_date: PAST_DATE,
  end_date: { type: 'date', role: 'any' },
  third_party_expiry_date: DEADLINE,

  ifsc: { ...VISIBLE_IDENTIFIER, format: 'ifsc' },
  operation_mode: {
    type: 'choice',
    options: ['single', 'either_or_survivor', 'former_or_survivor', 'jointly'],
  },
  customer_id: MASKED_IDENTIFIER,
  locker_number: VISIBLE_IDENTIFIER,
  linked_account: TEXT,
  auto_renewal: { type: 'choice', options: ['yes', 'no'] },

  depository: { type: 'choice', options: ['nsdl', 'cdsl', 'paper'] },
  broker_client_id: MASKED_IDENTIFIER,
  scheme_names: LONG_TEXT,
  registrar: { type: 'choice', options: ['cams', 'kfintech'] },
  holding_mode: { type: 'choice', options: ['folio', 'demat'] },

  life_assured: { type: 'people', isSingle: true, isOwnerByDefault: true },
  insured_members: { type: 'people', isSingle: false, isOwnerByDefault: false },
  premium_frequency: {
    type: 'choice',
    options: ['yearly', 'half_yearly', 'quarterly', 'monthly', 'one_time'],
  },
  assigned_to: TEXT,
  member_ids: MASKED_IDENTIFIER,
  claims_administrator: TEXT,
  registration_number: { ...VISIBLE_IDENTIFIER, format: 'registration' },
  vehicle_model: TEXT,
  lender: TEXT,

  address: LONG_TEXT,
  ownership_shares: TEXT,
  registrar_office: TEXT,
  deed_number: MASKED_IDENTIFIER,
  society_name: TEXT,
  description: LONG_TEXT,
  executor: TEXT,

  employers: LONG_TEXT,
  fund_manager: { type: 'choice', options: ['epfo', 'employer_trust'] },
  e_nomination: { type: 'choice', options: ['yes', 'no'] },
  record_keeper: { type: 'choice', options: ['protean', 'kfintech', 'cams'] },
  nps_sector: { type: 'choice', options: ['private_sector', 'government_sector'] },

  secured_on_item_id: { type: 'asset_link' },
  co_borrower: TEXT,
  guarantor: TEXT,
  collateral: TEXT,
  loan_insurance: TEXT,
  due_day: TEXT,
  auto_debits: LONG_TEXT,
  add_on_cards: TEXT,
  bundled_insurance: TEXT,

  claim_process: LONG_TEXT,
};

export function getField(key: FieldKey): FieldDefinition {
  // TypeScript cannot correlate a key with its own entry; `FIELD_SETTINGS`'s type guarantees it.
  return { key, ...FIELD_SETTINGS[key] } as FieldDefinition;
}

export const ALL_FIELDS = (Object.keys(FIELD_SETTINGS) as FieldKey[]).map(getField);

/** For a product that cannot be held jointly. */
export const SOLE_HOLDER_FIELD: FieldDefinition = {
  key: 'holders',
  type: 'people',
  isSingle: true,
  isOwnerByDefault: true,
};

export function defineIdentifierField(format: IdentifierFormat): FieldDefinition {
  return { key: 'identifier', ...MASKED_IDENTIFIER, format };
}

export function defineSubtypeField(options: readonly string[]): FieldDefinition {
  return { key: 'subtype', type: 'choice', options };
}
