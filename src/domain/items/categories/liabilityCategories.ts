import { defineIdentifierField, defineSubtypeField, SOLE_HOLDER_FIELD } from '../fields';
import type { CategorySettings } from './categoryTypes';

const LIABILITY = {
  kind: 'liability',
  group: 'liability',
  headlineKey: 'outstanding_inr',
  totalKeys: { debt: 'outstanding_inr' },
  nomination: null,
} as const;

export const LIABILITY_CATEGORIES = {
  loan: {
    ...LIABILITY,
    category: 'loan',
    icon: 'cash-clock',
    institutionTypes: ['bank', 'lender'],
    mainFields: [
      defineSubtypeField([
        'home_loan',
        'vehicle_loan',
        'personal_loan',
        'education_loan',
        'gold_loan',
        'property_loan',
        'business_loan',
      ]),
      'identifier',
      'outstanding_inr',
      'emi_inr',
      'secured_on_item_id',
      'holders',
    ],
    moreFields: [
      'linked_account',
      'end_date',
      'co_borrower',
      'guarantor',
      'collateral',
      'loan_insurance',
    ],
  },
  credit_card: {
    ...LIABILITY,
    category: 'credit_card',
    icon: 'credit-card-outline',
    institutionTypes: ['bank', 'card_issuer'],
    mainFields: [
      defineIdentifierField('card_last_digits'),
      'outstanding_inr',
      'due_day',
      SOLE_HOLDER_FIELD,
    ],
    moreFields: ['emi_inr', 'auto_debits', 'add_on_cards', 'bundled_insurance', 'helpline'],
  },
  other_liability: {
    ...LIABILITY,
    category: 'other',
    icon: 'handshake-outline',
    institutionTypes: [],
    mainFields: ['outstanding_inr', 'emi_inr', 'end_date', 'contact_phone', 'holders'],
    moreFields: ['identifier', 'secured_on_item_id', 'collateral'],
  },
} as const satisfies Record<string, CategorySettings>;
