import type { ItemContent, VaultItem } from '../vaultContent';
import { getCategoryDefinition } from './categories';
import type { CategoryDefinition, CategoryGroup, TotalName } from './categories/categoryTypes';
import type { Person } from './itemPayload';
import { getPersonKey, OWNER, removeDuplicatePeople } from './people';

export interface Total {
  paise: number;
  /** The items that belong in the total but have no amount. */
  missingCount: number;
}

export interface VaultTotals {
  estimatedValue: Total;
  debt: Total;
  netWorthPaise: number;
  /** The cover on the owner's own life. Covers on different lives are never added together. */
  ownerLifeCover: Total;
  /** Each insured person, the owner first. */
  lifeCovers: (Total & { person: Person })[];
  /** The groups that have a value, largest first. */
  allocation: { group: CategoryGroup; paise: number }[];
}

export function getHeadlineAmount(item: ItemContent): number | undefined {
  const { headlineKey } = getCategoryDefinition(item);
  return headlineKey ? item.payload[headlineKey] : undefined;
}

/** Only a headline amount counts as missing: a term plan rightly has no surrender value. */
export function computeTotal(items: ItemContent[], totalName: TotalName): Total {
  const total = { paise: 0, missingCount: 0 };
  for (const item of items) {
    const { totalKeys, headlineKey } = getCategoryDefinition(item);
    const key = totalKeys[totalName];
    const paise = key && item.payload[key];
    if (paise !== undefined) {
      total.paise += paise;
    } else if (key === headlineKey) {
      total.missingCount += 1;
    }
  }
  return total;
}

/** What the items of one category add to the value or the debt. Null for cover, or without amounts. */
export function computeSubtotal(
  items: ItemContent[],
  { headlineKey, totalKeys }: CategoryDefinition,
): number | null {
  const totalName = (['estimatedValue', 'debt'] as const).find(
    name => totalKeys[name] === headlineKey,
  );
  const total = totalName && computeTotal(items, totalName);
  return total && total.missingCount < items.length ? total.paise : null;
}

function getLifeAssured(item: ItemContent): Person {
  return item.payload.life_assured?.[0] ?? OWNER;
}

function computeLifeCovers(items: ItemContent[], ownerName: string): VaultTotals['lifeCovers'] {
  const policies = items.filter(item => getCategoryDefinition(item).totalKeys.lifeCover);
  const people = removeDuplicatePeople([OWNER, ...policies.map(getLifeAssured)], ownerName);

  return people.flatMap(person => {
    const personKey = getPersonKey(person, ownerName);
    const ownPolicies = policies.filter(
      policy => getPersonKey(getLifeAssured(policy), ownerName) === personKey,
    );
    return ownPolicies.length > 0 ? [{ person, ...computeTotal(ownPolicies, 'lifeCover') }] : [];
  });
}

function computeAllocation(items: ItemContent[]): VaultTotals['allocation'] {
  const getGroup = (item: ItemContent) => getCategoryDefinition(item).group;
  return [...new Set(items.map(getGroup))]
    .map(group => {
      const groupItems = items.filter(item => getGroup(item) === group);
      return { group, paise: computeTotal(groupItems, 'estimatedValue').paise };
    })
    .filter(({ paise }) => paise > 0)
    .sort((first, second) => second.paise - first.paise);
}

export function computeVaultTotals(items: ItemContent[], ownerName: string): VaultTotals {
  const estimatedValue = computeTotal(items, 'estimatedValue');
  const debt = computeTotal(items, 'debt');
  const lifeCovers = computeLifeCovers(items, ownerName);

  return {
    estimatedValue,
    debt,
    netWorthPaise: estimatedValue.paise - debt.paise,
    ownerLifeCover: lifeCovers.find(({ person }) => person === OWNER) ?? {
      paise: 0,
      missingCount: 0,
    },
    lifeCovers,
    allocation: computeAllocation(items),
  };
}

export function listSecuredLoans(items: VaultItem[], assetId: string): VaultItem[] {
  return items.filter(
    item => item.kind === 'liability' && item.payload.secured_on_item_id === assetId,
  );
}
