import { getCategoryDefinition } from '../items/categories';
import { findInstitution } from '../items/institutions';
import type { Nominee } from '../items/itemPayload';
import { getPersonKey, OWNER } from '../items/people';
import { getHeadlineAmount } from '../items/totals';
import { foldText } from '../text';
import type { VaultItem } from '../vaultContent';

export interface InstitutionGroup {
  key: string;
  name: string;
  items: VaultItem[];
}

export interface Nomination {
  item: VaultItem;
  nominee: Nominee;
  /** The nominee's position in the item's list. */
  index: number;
  /** The nominee's share. Undefined for an alternate, and when the item pays no known amount. */
  paise: number | undefined;
}

export interface NomineeGroup {
  key: string;
  nominee: Nominee;
  nominations: Nomination[];
  assetPaise: number;
  /** The cover on the owner's life only. Covers on different lives are never added together. */
  lifeCoverPaise: number;
}

function groupByKey<Value>(values: Value[], getKey: (value: Value) => string) {
  const groups = new Map<string, [Value, ...Value[]]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) {
      group.push(value);
    } else {
      groups.set(key, [value]);
    }
  }
  return [...groups].sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1));
}

function getInstitutionName({ payload: { institution } }: VaultItem): string {
  return findInstitution(institution)?.name ?? institution;
}

/** Short and former names join the institution's current name. The group with a will is first. */
export function groupByInstitution(items: VaultItem[]): InstitutionGroup[] {
  const hasWill = (group: InstitutionGroup) =>
    group.items.some(item => getCategoryDefinition(item).id === 'will');

  return groupByKey(items, item => foldText(getInstitutionName(item)))
    .map(([key, groupItems]) => ({
      key,
      name: getInstitutionName(groupItems[0]),
      items: groupItems,
    }))
    .sort((first, second) => Number(hasWill(second)) - Number(hasWill(first)));
}

function listNominations(item: VaultItem): Nomination[] {
  const { id } = getCategoryDefinition(item);
  // These policies reimburse expenses, so their sum insured is not payable to a nominee.
  const isReimbursement = id === 'insurance_health' || id === 'insurance_vehicle';
  const itemPaise = isReimbursement ? undefined : getHeadlineAmount(item);

  return item.payload.nominees.map((nominee, index) => ({
    item,
    nominee,
    index,
    paise:
      itemPaise === undefined || nominee.share_pct === 0
        ? undefined
        : Math.round(itemPaise * (nominee.share_pct / 100)),
  }));
}

function sumNominations(nominations: Nomination[], isIncluded: (item: VaultItem) => boolean) {
  return nominations.reduce(
    (total, { item, paise = 0 }) => total + (isIncluded(item) ? paise : 0),
    0,
  );
}

export function groupByNominee(items: VaultItem[], ownerName: string): NomineeGroup[] {
  const ownerKey = getPersonKey(OWNER, ownerName);
  const isValuedAsset = (item: VaultItem) =>
    getCategoryDefinition(item).headlineKey === 'value_inr';
  const isOwnerLifeCover = ({ category, payload }: VaultItem) =>
    category === 'insurance_life' &&
    getPersonKey(payload.life_assured?.[0] ?? OWNER, ownerName) === ownerKey;

  return groupByKey(items.flatMap(listNominations), ({ nominee }) => foldText(nominee.name))
    .map(([key, nominations]) => ({
      key,
      nominee: (nominations.find(({ nominee }) => nominee.date_of_birth) ?? nominations[0]).nominee,
      nominations,
      assetPaise: sumNominations(nominations, isValuedAsset),
      lifeCoverPaise: sumNominations(nominations, isOwnerLifeCover),
    }))
    .sort((first, second) => second.nominations.length - first.nominations.length);
}
