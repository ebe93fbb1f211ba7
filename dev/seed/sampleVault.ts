import { getLocalDate } from '../../src/domain/calendarDate';
import type { ItemPayload, Nominee } from '../../src/domain/items/itemPayload';
import { PAISE_PER_RUPEE } from '../../src/domain/money';
import { DAY_MS } from '../../src/domain/primitives';
import type { ItemCategory, ItemKind } from '../../src/domain/records';
import type { ItemContent } from '../../src/domain/vaultContent';

const convertToPaise = (rupees: number) => rupees * PAISE_PER_RUPEE;
const getRelativeDate = (dayCount: number) => getLocalDate(Date.now() + dayCount * DAY_MS);

function createItem(
  kind: ItemKind,
  category: ItemCategory,
  payload: Partial<ItemPayload> & Pick<ItemPayload, 'title' | 'institution'>,
): ItemContent {
  return { kind, category, payload: { identifier: '', notes: '', nominees: [], ...payload } };
}

const HUSBAND: Nominee = { name: 'Arjun Sharma', relation: 'Husband', share_pct: 100 };
const FAMILY: Nominee[] = [
  { ...HUSBAND, share_pct: 60 },
  {
    name: 'Ananya Sharma',
    relation: 'Daughter',
    share_pct: 40,
    date_of_birth: '2015-08-21',
    guardian_name: 'Arjun Sharma',
  },
];

/** Meera's vault. One account lacks a nominee, one deposit is overdue and one premium is due soon. */
export const SAMPLE_ITEMS = {
  savingsAccount: createItem('asset', 'bank_account', {
    title: 'SBI Savings',
    institution: 'State Bank of India',
    subtype: 'savings',
    identifier: '30214564821',
    value_inr: convertToPaise(4_82_300),
    valuation_date: getRelativeDate(-9),
    branch: 'Kothrud, Pune',
    ifsc: 'SBIN0030456',
    original_location: 'Passbook in the blue folder, bedroom almirah',
    notes: 'The home loan EMI and the school fees go out from this account.',
    nominees: FAMILY,
  }),
  salaryAccount: createItem('asset', 'bank_account', {
    title: 'Salary account',
    institution: 'HDFC Bank',
    subtype: 'salary',
    identifier: '50100238810937',
    value_inr: convertToPaise(2_64_200),
    branch: 'Baner, Pune',
  }),
  fixedDeposit: createItem('asset', 'fixed_deposit', {
    title: 'College fund FD',
    institution: 'Canara Bank',
    identifier: '140052207712',
    value_inr: convertToPaise(5_00_000),
    maturity_amount_inr: convertToPaise(6_17_500),
    maturity_date: getRelativeDate(-12),
    notes: "For Ananya's first year of college.",
    nominees: [HUSBAND],
  }),
  flexiCapFund: createItem('asset', 'mutual_fund', {
    title: 'Flexi cap SIP',
    institution: 'PPFAS Mutual Fund',
    identifier: '11845290',
    scheme_names: 'Parag Parikh Flexi Cap Fund, Direct Growth',
    value_inr: convertToPaise(9_40_000),
    nominees: FAMILY,
  }),
  indexFund: createItem('asset', 'mutual_fund', {
    title: 'Nifty 50 index fund',
    institution: 'UTI Mutual Fund',
    identifier: '599340716',
    value_inr: convertToPaise(6_00_000),
    nominees: [HUSBAND],
  }),
  termInsurance: createItem('asset', 'insurance_life', {
    title: 'LIC term plan',
    institution: 'LIC',
    identifier: '918273645',
    sum_assured_inr: convertToPaise(1_00_00_000),
    premium_inr: convertToPaise(14_850),
    renewal_date: getRelativeDate(18),
    contact_name: 'Suresh Kulkarni (agent)',
    original_location: 'Bank locker, SBI Kothrud',
    nominees: FAMILY,
  }),
  healthInsurance: createItem('asset', 'insurance_health', {
    title: 'Family health cover',
    institution: 'Star Health',
    identifier: 'P/151120/01/2026/004417',
    sum_assured_inr: convertToPaise(10_00_000),
    premium_inr: convertToPaise(26_400),
    renewal_date: getRelativeDate(140),
    insured_members: [{ name: null }, { name: 'Arjun Sharma' }, { name: 'Ananya Sharma' }],
    nominees: [HUSBAND],
  }),
  flat: createItem('asset', 'property', {
    title: '2 BHK flat, Kothrud',
    institution: 'Kothrud, Pune',
    subtype: 'flat',
    value_inr: convertToPaise(85_00_000),
    holders: [{ name: null }, { name: 'Arjun Sharma' }],
    address: 'B-704, Shivneri Heights, Paud Road, Pune 411038',
    original_location: 'Sale deed is with SBI until the home loan ends',
    nominees: [HUSBAND],
  }),
  providentFund: createItem('asset', 'epf', {
    title: 'Provident fund',
    institution: 'EPFO',
    identifier: '100482917365',
    value_inr: convertToPaise(12_00_000),
    employers: 'Sahyadri Software, since 2016',
    nominees: FAMILY,
  }),
  homeLoan: createItem('liability', 'loan', {
    title: 'Home loan',
    institution: 'State Bank of India',
    subtype: 'home_loan',
    identifier: '38826401553',
    outstanding_inr: convertToPaise(27_95_000),
    emi_inr: convertToPaise(34_200),
    end_date: '2037-06-05',
    co_borrower: 'Arjun Sharma',
    loan_insurance: 'SBI Life loan cover repays the balance',
  }),
  creditCard: createItem('liability', 'credit_card', {
    title: 'HDFC credit card',
    institution: 'HDFC Bank',
    identifier: '6604',
    outstanding_inr: convertToPaise(45_000),
    auto_debits: 'Electricity and broadband',
  }),
  employeeInsurance: createItem('entitlement', 'other', {
    title: 'EDLI insurance',
    institution: 'EPFO',
    subtype: 'edli',
    benefit_inr: convertToPaise(7_00_000),
    claim_process: 'Claim it through the employer along with the EPF, with the death certificate.',
  }),
  gratuity: createItem('entitlement', 'other', {
    title: 'Gratuity',
    institution: 'Sahyadri Software',
    subtype: 'gratuity',
    benefit_inr: convertToPaise(5_80_000),
    claim_process: 'Write to HR. The nominee applies.',
    nominees: [HUSBAND],
  }),
};

export type SampleItemName = keyof typeof SAMPLE_ITEMS;
