import type { CalendarDate } from '../calendarDate';
import type { CategoryId } from '../items/categories/categoryTypes';
import { type EntitlementTemplate, LAKH_PAISE } from '../items/entitlementTemplates';

/** The wording of every id in this module is in `i18n/<language>/claims.json`. */
export const CLAIM_GUIDES_REVIEW_DATE: CalendarDate = '2027-01-10';

/**
 * The only form numbers, periods and amounts that a guide may state. Each has a published source,
 * listed in docs/preparedness.md. EPF has none because its schemes were replaced in June 2026, and
 * mutual funds have none because their forms may have been superseded in July 2026.
 */
export const CLAIM_FACTS = {
  bankSettlementDays: 15,
  lifeSettlementDays: 15,
  lifeInvestigationDays: 45,
  licClaimForm: '3783',
  licLateClaimForm: '3783A',
  licEarlyClaimYears: 3,
  licDischargeForm: '3801',
  vehicleTransferForm: '31',
  vehicleNoticeDays: 30,
  vehicleTransferMonths: 3,
  ppfClaimForm: '11',
  ppfAffidavitForm: '13',
  ppfDisclaimerForm: '14',
  ppfIndemnityForm: '15',
  ppfWaitMonths: 6,
  pmjjbyClaimDays: 30,
  rupayNoticeDays: 90,
};

/** In paise: the largest claim without a nominee that needs no court or heir certificate. */
export const CLAIM_LIMITS = {
  bankLimit: 15 * LAKH_PAISE,
  cooperativeBankLimit: 5 * LAKH_PAISE,
  dematLimit: 30 * LAKH_PAISE,
  paperSharesLimit: 10 * LAKH_PAISE,
  ppfLimit: 5 * LAKH_PAISE,
};

/** `standard` is the only route of a guide in which a nominee makes no difference. */
export const CLAIM_ROUTES = ['nominee', 'no_nominee', 'standard', 'survivor'] as const;
export type ClaimRoute = (typeof CLAIM_ROUTES)[number];

const PAYOUT_PAPERS = ['death_certificate', 'identity', 'cheque'] as const;
const BASIC_PAPERS = ['death_certificate', 'identity'] as const;

export const CLAIM_GUIDES = {
  bank: {
    nominee: ['bank_notify', 'bank_claim', 'bank_settlement'],
    no_nominee: ['bank_notify', 'bank_simplified', 'succession_above_limit', 'bank_settlement'],
    survivor: ['bank_notify', 'bank_survivor', 'new_nominee'],
    papers: [...PAYOUT_PAPERS, 'passbook'],
  },
  locker: {
    nominee: ['locker_notify', 'nominee_claim', 'locker_inventory'],
    no_nominee: ['locker_notify', 'ask_heir_proof', 'locker_inventory'],
    survivor: ['locker_notify', 'locker_survivor', 'new_nominee'],
    papers: [...BASIC_PAPERS, 'locker_key'],
  },
  securities: {
    nominee: ['demat_account', 'securities_transmission'],
    no_nominee: ['demat_account', 'securities_simplified', 'succession_above_limit'],
    survivor: ['securities_survivor', 'new_nominee'],
    papers: [...BASIC_PAPERS, 'client_master_list'],
  },
  mutual_fund: {
    nominee: ['fund_notify', 'fund_transmission'],
    no_nominee: ['fund_notify', 'ask_heir_proof', 'fund_transmission'],
    survivor: ['fund_notify', 'securities_survivor', 'new_nominee'],
    papers: [...PAYOUT_PAPERS, 'statement'],
  },
  life: {
    nominee: ['life_notify', 'life_forms', 'life_settlement'],
    no_nominee: ['life_notify', 'ask_heir_proof', 'life_forms', 'life_settlement'],
    // The policyholder has died and the insured person is alive, so no claim arises.
    survivor: ['life_new_policyholder', 'life_keep_premiums'],
    papers: [...PAYOUT_PAPERS, 'policy'],
  },
  health: {
    nominee: ['health_notify', 'health_bills', 'health_members'],
    no_nominee: ['health_notify', 'health_bills', 'ask_heir_proof', 'health_members'],
    // An insured member has died and the policyholder is alive.
    survivor: ['health_notify', 'health_bills', 'health_remove_member'],
    papers: [...PAYOUT_PAPERS, 'policy', 'hospital_bills'],
  },
  vehicle: {
    nominee: ['vehicle_notify', 'vehicle_transfer', 'vehicle_policy'],
    no_nominee: ['vehicle_notify', 'ask_heir_proof', 'vehicle_transfer', 'vehicle_policy'],
    papers: [...BASIC_PAPERS, 'registration', 'policy'],
  },
  property: {
    standard: ['property_succession', 'property_mutation', 'property_bills'],
    survivor: ['property_survivor', 'property_mutation', 'property_bills'],
    papers: [...BASIC_PAPERS, 'deed', 'will_or_certificate'],
  },
  ppf: {
    nominee: ['ppf_claim', 'ppf_closure'],
    no_nominee: ['ppf_simplified', 'succession_above_limit', 'ppf_claim', 'ppf_closure'],
    papers: [...PAYOUT_PAPERS, 'passbook'],
  },
  post_office: {
    nominee: ['office_notify', 'nominee_claim'],
    no_nominee: ['office_notify', 'ask_heir_proof'],
    survivor: ['office_notify', 'office_survivor', 'new_nominee'],
    papers: [...PAYOUT_PAPERS, 'passbook'],
  },
  epf: {
    nominee: ['epf_notify', 'epf_claim', 'employer_dues'],
    no_nominee: ['epf_notify', 'epf_family', 'epf_claim', 'employer_dues'],
    papers: [...PAYOUT_PAPERS, 'uan'],
  },
  nps: {
    nominee: ['nps_claim', 'nps_payout'],
    no_nominee: ['ask_heir_proof', 'nps_claim', 'nps_payout'],
    papers: [...PAYOUT_PAPERS, 'pran'],
  },
  loan: {
    standard: ['loan_insurance', 'lender_notify', 'loan_liability', 'loan_closure'],
    survivor: ['loan_insurance', 'lender_notify', 'loan_survivor', 'loan_closure'],
    papers: [...BASIC_PAPERS, 'statement'],
  },
  credit_card: {
    standard: ['card_stop', 'card_insurance', 'loan_liability', 'card_closure'],
    papers: [...BASIC_PAPERS, 'statement'],
  },
  will: {
    standard: ['will_executor', 'will_copies', 'will_probate'],
    papers: [...BASIC_PAPERS, 'original_will'],
  },
  money_lent: {
    standard: ['lent_proof', 'lent_notify'],
    papers: ['death_certificate', 'written_proof'],
  },
  belongings: {
    nominee: ['belongings_list', 'nominee_claim'],
    no_nominee: ['belongings_list', 'belongings_succession'],
    survivor: ['belongings_list', 'property_survivor'],
    papers: [...BASIC_PAPERS, 'written_proof'],
  },
  benefit: {
    nominee: ['benefit_conditions', 'nominee_claim', 'acknowledgement'],
    no_nominee: ['benefit_conditions', 'benefit_claimant', 'acknowledgement'],
    papers: PAYOUT_PAPERS,
  },
} as const;

export type ClaimGuideId = keyof typeof CLAIM_GUIDES;
type GuideValue<Guide, Key> = Guide extends unknown ? Guide[Key & keyof Guide] : never;
export type ClaimStepId = GuideValue<(typeof CLAIM_GUIDES)[ClaimGuideId], ClaimRoute>[number];

export const GUIDE_IDS_BY_CATEGORY: Record<CategoryId, ClaimGuideId> = {
  bank_account: 'bank',
  fixed_deposit: 'bank',
  investment: 'securities',
  mutual_fund: 'mutual_fund',
  insurance_life: 'life',
  insurance_health: 'health',
  insurance_vehicle: 'vehicle',
  property: 'property',
  ppf: 'ppf',
  epf: 'epf',
  nps: 'nps',
  gold: 'belongings',
  locker: 'locker',
  post_office: 'post_office',
  money_lent: 'money_lent',
  will: 'will',
  other_asset: 'belongings',
  loan: 'loan',
  credit_card: 'credit_card',
  other_liability: 'loan',
  entitlement: 'benefit',
};

/**
 * The guides and entitlement templates that the family must act on in time, most urgent first.
 * One without a sourced period only says to act soon, and ranks between 30 and 90 days.
 */
export const CLAIM_DEADLINES = [
  'lpg_cover',
  'vehicle',
  'pmjjby',
  'health',
  'pmsby',
  'credit_card',
  'loan',
  'rupay_cover',
] as const satisfies (ClaimGuideId | EntitlementTemplate['id'])[];

export type ClaimDeadline = (typeof CLAIM_DEADLINES)[number];

export const ACCIDENT_TEMPLATE_IDS: EntitlementTemplate['id'][] = [
  'pmsby',
  'rupay_cover',
  'card_cover',
  'lpg_cover',
  'motor_cover',
];

/** The steps that precede every claim. */
export const FIRST_STEP_IDS = ['certificates', 'will', 'phone'] as const;

export const UNCLAIMED_ASSET_PORTALS = [
  { id: 'common', url: 'https://www.unclaimedassetsportal.in' },
  { id: 'udgam', url: 'https://udgam.rbi.org.in' },
  { id: 'mitra', url: 'https://www.mfcentral.com' },
  { id: 'iepf', url: 'https://iepf.gov.in' },
  { id: 'bima_bharosa', url: 'https://bimabharosa.irdai.gov.in' },
] as const;
