export type InstitutionType =
  | 'bank'
  | 'post_office'
  | 'government'
  | 'life_insurer'
  | 'health_insurer'
  | 'general_insurer'
  | 'fund_house'
  | 'broker'
  | 'record_keeper'
  | 'lender'
  | 'card_issuer';

export interface Institution {
  name: string;
  /** What people call it. Rows and suggested titles use this. */
  shortName?: string;
  /** Other spellings, including Devanagari ones. */
  aliases?: string[];
  /** Earlier names and merged institutions, which old passbooks and policies still show. */
  formerNames?: string[];
}
