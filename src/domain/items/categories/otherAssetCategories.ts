import { SOLE_HOLDER_FIELD } from '../fields';
import { OPTIONAL_NOMINATION, SMALL_SAVINGS_NOMINATION, VALUED_ASSET } from './assetCategories';
import type { CategorySettings } from './categoryTypes';

const OTHER_ASSET = {
  ...VALUED_ASSET,
  category: 'other',
  group: 'other',
  institutionTypes: [],
  nomination: OPTIONAL_NOMINATION,
} as const;

const WITHOUT_VALUE = { headlineKey: null, totalKeys: {} } as const;

export const OTHER_ASSET_CATEGORIES = {
  gold: {
    ...OTHER_ASSET,
    icon: 'gold',
    mainFields: ['description', 'value_inr', 'holders'],
    moreFields: ['identifier'],
  },
  locker: {
    ...OTHER_ASSET,
    // What a locker holds is recorded as gold or another asset, so it is not counted twice.
    ...WITHOUT_VALUE,
    icon: 'safe-square-outline',
    institutionTypes: ['bank'],
    nomination: { maxCount: 4, mode: 'successive', isExpected: true },
    mainFields: ['identifier', 'branch', 'description', 'original_location', 'holders'],
    moreFields: ['operation_mode', 'linked_account', 'renewal_date'],
  },
  post_office: {
    ...OTHER_ASSET,
    icon: 'mailbox-outline',
    institutionTypes: ['post_office', 'bank'],
    nomination: SMALL_SAVINGS_NOMINATION,
    mainFields: ['scheme_names', 'identifier', 'value_inr', 'maturity_date', 'holders'],
    moreFields: ['maturity_amount_inr', 'opening_date', 'customer_id'],
  },
  money_lent: {
    ...OTHER_ASSET,
    icon: 'hand-coin-outline',
    mainFields: ['value_inr', 'maturity_date', 'contact_phone', 'holders'],
    moreFields: ['opening_date', 'collateral', 'identifier'],
  },
  will: {
    ...OTHER_ASSET,
    ...WITHOUT_VALUE,
    icon: 'script-text-outline',
    nomination: null,
    mainFields: [SOLE_HOLDER_FIELD, 'opening_date', 'executor'],
    moreFields: ['identifier', 'registrar_office'],
  },
  other_asset: {
    ...OTHER_ASSET,
    icon: 'shape-outline',
    mainFields: ['description', 'identifier', 'value_inr', 'holders'],
    moreFields: ['maturity_date'],
  },
} as const satisfies Record<string, CategorySettings>;
