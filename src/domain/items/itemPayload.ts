import * as z from 'zod';

import { MAX_NOMINEES_PER_ITEM } from '../limits';

const textSchema = z.string().optional();
/** Integer paise, although the field names end in `_inr`. */
const amountSchema = z.int().nonnegative().optional();
const dateSchema = z.iso.date().optional();
/** Any string, so that an option added by a later release does not make the item unreadable. */
const choiceSchema = z.string().optional();

/** A null `name` refers to the vault's owner, whose name comes from the account when displayed. */
export const personSchema = z.looseObject({ name: z.string().nullable() });
const peopleSchema = z.array(personSchema).optional();

export const nomineeSchema = z.looseObject({
  name: z.string(),
  relation: z.string(),
  /** At most 2 decimals. In a successive nomination the first nominee has 100 and the others 0. */
  share_pct: z.number().min(0).max(100),
  date_of_birth: dateSchema,
  guardian_name: textSchema,
});

/**
 * The decrypted content of an item. An empty optional field is absent. Unknown keys pass through,
 * so an older release can edit an item without dropping the fields of a newer one.
 */
export const itemPayloadSchema = z.looseObject({
  title: z.string(),
  institution: z.string(),
  identifier: z.string(),
  notes: z.string(),
  nominees: z.array(nomineeSchema).max(MAX_NOMINEES_PER_ITEM),
  is_successive_nomination: z.boolean().optional(),

  subtype: choiceSchema,
  holders: peopleSchema,
  branch: textSchema,
  original_location: textSchema,
  contact_name: textSchema,
  contact_phone: textSchema,
  helpline: textSchema,

  value_inr: amountSchema,
  outstanding_inr: amountSchema,
  emi_inr: amountSchema,
  sum_assured_inr: amountSchema,
  premium_inr: amountSchema,
  maturity_amount_inr: amountSchema,
  insured_value_inr: amountSchema,
  benefit_inr: amountSchema,

  /** The day on which `value_inr` or `outstanding_inr` was true. */
  valuation_date: dateSchema,
  renewal_date: dateSchema,
  maturity_date: dateSchema,
  opening_date: dateSchema,
  end_date: dateSchema,
  third_party_expiry_date: dateSchema,

  // Banks
  ifsc: textSchema,
  operation_mode: choiceSchema,
  customer_id: textSchema,
  locker_number: textSchema,
  linked_account: textSchema,
  auto_renewal: choiceSchema,

  // Securities
  depository: choiceSchema,
  broker_client_id: textSchema,
  scheme_names: textSchema,
  registrar: choiceSchema,
  holding_mode: choiceSchema,

  // Insurance
  life_assured: peopleSchema,
  insured_members: peopleSchema,
  premium_frequency: choiceSchema,
  assigned_to: textSchema,
  member_ids: textSchema,
  claims_administrator: textSchema,
  registration_number: textSchema,
  vehicle_model: textSchema,
  lender: textSchema,

  // Property and other assets
  address: textSchema,
  ownership_shares: textSchema,
  registrar_office: textSchema,
  deed_number: textSchema,
  society_name: textSchema,
  description: textSchema,
  executor: textSchema,

  // Retirement
  employers: textSchema,
  fund_manager: choiceSchema,
  e_nomination: choiceSchema,
  record_keeper: choiceSchema,
  nps_sector: choiceSchema,

  // Liabilities
  secured_on_item_id: textSchema,
  co_borrower: textSchema,
  guarantor: textSchema,
  collateral: textSchema,
  loan_insurance: textSchema,
  due_day: textSchema,
  auto_debits: textSchema,
  add_on_cards: textSchema,
  bundled_insurance: textSchema,

  // Entitlements
  claim_process: textSchema,
});

export type ItemPayload = z.infer<typeof itemPayloadSchema>;
export type Nominee = z.infer<typeof nomineeSchema>;
export type Person = z.infer<typeof personSchema>;

/** The keys that this release knows, without the index signature of unknown ones. */
export type PayloadKey = keyof typeof itemPayloadSchema.shape;
