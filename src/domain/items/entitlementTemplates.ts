import { PAISE_PER_RUPEE } from '../money';

export const LAKH_PAISE = 100_000 * PAISE_PER_RUPEE;

/**
 * Benefits that families miss. The title, provider and claim process of each are translations.
 * `benefitPaise` is set only where the scheme pays one fixed sum. Reviewed in January 2027.
 */
export const ENTITLEMENT_TEMPLATES = [
  { id: 'edli', icon: 'shield-account-outline', benefitPaise: null },
  { id: 'eps_pension', icon: 'human-cane', benefitPaise: null },
  { id: 'gratuity', icon: 'briefcase-check-outline', benefitPaise: null },
  { id: 'employer_cover', icon: 'account-group-outline', benefitPaise: null },
  { id: 'pmjjby', icon: 'shield-star-outline', benefitPaise: 2 * LAKH_PAISE },
  { id: 'pmsby', icon: 'shield-alert-outline', benefitPaise: 2 * LAKH_PAISE },
  { id: 'apy', icon: 'calendar-heart', benefitPaise: null },
  { id: 'pmjay', icon: 'hospital-box-outline', benefitPaise: 5 * LAKH_PAISE },
  { id: 'esic', icon: 'medical-bag', benefitPaise: null },
  { id: 'family_pension', icon: 'home-heart', benefitPaise: null },
  { id: 'rupay_cover', icon: 'credit-card-check-outline', benefitPaise: null },
  { id: 'card_cover', icon: 'wallet-outline', benefitPaise: null },
  { id: 'lpg_cover', icon: 'gas-cylinder', benefitPaise: 6 * LAKH_PAISE },
  { id: 'motor_cover', icon: 'steering', benefitPaise: null },
] as const;

export type EntitlementTemplate = (typeof ENTITLEMENT_TEMPLATES)[number];

export function findEntitlementTemplate(id: string | undefined): EntitlementTemplate | undefined {
  return ENTITLEMENT_TEMPLATES.find(template => template.id === id);
}
