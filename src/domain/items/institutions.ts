import { foldText } from '../text';
import { BANKS, GOVERNMENT_BODIES, POST_OFFICES } from './institutions/banks';
import {
  BROKERS,
  CARD_ISSUERS,
  FUND_HOUSES,
  LENDERS,
  RECORD_KEEPERS,
} from './institutions/financeCompanies';
import type { Institution, InstitutionType } from './institutions/institutionTypes';
import { GENERAL_INSURERS, HEALTH_INSURERS, LIFE_INSURERS } from './institutions/insurers';

const INSTITUTIONS_BY_TYPE: Record<InstitutionType, Institution[]> = {
  bank: BANKS,
  post_office: POST_OFFICES,
  government: GOVERNMENT_BODIES,
  life_insurer: LIFE_INSURERS,
  health_insurer: HEALTH_INSURERS,
  general_insurer: GENERAL_INSURERS,
  fund_house: FUND_HOUSES,
  broker: BROKERS,
  record_keeper: RECORD_KEEPERS,
  lender: LENDERS,
  card_issuer: CARD_ISSUERS,
};

const MAX_SUGGESTION_COUNT = 4;

function listCurrentNames({ name, shortName, aliases = [] }: Institution): string[] {
  return [name, ...(shortName ? [shortName] : []), ...aliases];
}

export function listAllNames(institution: Institution): string[] {
  return [...listCurrentNames(institution), ...(institution.formerNames ?? [])];
}

const INSTITUTIONS_BY_FOLDED_NAME = new Map(
  Object.values(INSTITUTIONS_BY_TYPE)
    .flat()
    .flatMap(institution =>
      listAllNames(institution).map(name => [foldText(name), institution] as const),
    ),
);

/** The institution with this current, short or former name. Undefined for other free text. */
export function findInstitution(name: string): Institution | undefined {
  return INSTITUTIONS_BY_FOLDED_NAME.get(foldText(name));
}

/** "SBI" for "State Bank of India". Any other spelling is the user's own and stays as typed. */
export function getShortInstitutionName(name: string): string {
  const institution = findInstitution(name);
  return institution?.name === name ? (institution.shortName ?? name) : name;
}

export interface InstitutionSuggestion {
  name: string;
  /** The former name that matched the query, if no current name did. */
  formerName: string | null;
}

/** Ranks an exact name first, then the start of a name, then the start of any word in a name. */
export function suggestInstitutions(
  query: string,
  types: readonly InstitutionType[],
): InstitutionSuggestion[] {
  const foldedQuery = foldText(query);
  const queryWords = foldedQuery.split(' ');
  const isExact = (name: string) => foldText(name) === foldedQuery;
  const isPrefix = (name: string) => foldText(name).startsWith(foldedQuery);
  const hasWords = (name: string) => {
    const foldedName = ` ${foldText(name)}`;
    return queryWords.every(word => foldedName.includes(` ${word}`));
  };

  const institutions = types.flatMap(type => INSTITUTIONS_BY_TYPE[type]);
  const currentMatches = new Set(
    [isExact, isPrefix, hasWords].flatMap(isMatch =>
      institutions.filter(institution => listCurrentNames(institution).some(isMatch)),
    ),
  );
  const formerMatches = institutions
    .filter(institution => !currentMatches.has(institution))
    .flatMap(({ name, formerNames }) => {
      const formerName = formerNames?.find(hasWords);
      return formerName ? [{ name, formerName }] : [];
    });

  return [
    ...[...currentMatches].map(({ name }) => ({ name, formerName: null })),
    ...formerMatches,
  ].slice(0, MAX_SUGGESTION_COUNT);
}
