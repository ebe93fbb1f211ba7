import { type CalendarDate, countFullYearsBetween, getLocalDate } from '../calendarDate';
import { getCategoryDefinition, VALUATION_KEYS } from '../items/categories';
import { type Deadline, listUrgentDeadlines } from '../items/deadlines';
import type { Person } from '../items/itemPayload';
import { isMinor, isNomineeMissing } from '../items/nominees';
import { getPersonKey, OWNER, removeDuplicatePeople } from '../items/people';
import type { ShareTerms } from '../shareRecords';
import { foldText } from '../text';
import type { VaultItem } from '../vaultContent';

/** In display order. */
export const READINESS_CHECK_TYPES = [
  'incomplete_share',
  'no_trusted_person',
  'deadline',
  'missing_nominee',
  'missing_guardian',
  'suggested_benefit',
  'stale_value',
  'unshared_item',
] as const;

/** The benefits that come with EPF, each with the abbreviation that identifies it in a title. */
const EPF_BENEFITS = [
  { templateId: 'edli', abbreviation: 'edli' },
  { templateId: 'eps_pension', abbreviation: 'eps' },
] as const;

/** An outgoing share that has not ended. */
export interface OpenShare {
  id: string;
  status: 'pending' | 'awaiting_keys' | 'active' | 'key_changed' | 'invalid_policy';
  terms: ShareTerms;
  personName: string;
}

/** `id` keys a dismissal. It contains the date of a recurring cause, so the next one shows again. */
export type ReadinessCheck = { id: string } & (
  | { type: 'incomplete_share'; share: OpenShare; status: Exclude<OpenShare['status'], 'active'> }
  | { type: 'no_trusted_person' }
  | { type: 'deadline'; item: VaultItem; deadline: Deadline }
  | { type: 'missing_nominee' | 'unshared_item'; item: VaultItem }
  | { type: 'missing_guardian'; item: VaultItem; nomineeName: string }
  | {
      type: 'suggested_benefit';
      templateId: (typeof EPF_BENEFITS)[number]['templateId'];
      member: Person;
      epfItemId: string;
    }
  | { type: 'stale_value'; item: VaultItem; valuationDate: CalendarDate }
);

function findStaleValuationDate(item: VaultItem, today: CalendarDate): CalendarDate | null {
  const totalKeys = Object.values(getCategoryDefinition(item).totalKeys);
  const hasValue = VALUATION_KEYS.some(
    key => totalKeys.includes(key) && item.payload[key] !== undefined,
  );
  if (!hasValue) {
    return null;
  }
  const valuationDate = item.payload.valuation_date ?? getLocalDate(item.updated_at);
  return countFullYearsBetween(valuationDate, today) >= 1 ? valuationDate : null;
}

function listItemChecks(item: VaultItem, today: CalendarDate): ReadinessCheck[] {
  const checks = listUrgentDeadlines(item, today).map((deadline): ReadinessCheck => ({
    id: `${deadline.key}/${item.id}/${deadline.date}`,
    type: 'deadline',
    item,
    deadline,
  }));
  if (isNomineeMissing(item)) {
    checks.push({ id: `missing_nominee/${item.id}`, type: 'missing_nominee', item });
  }
  item.payload.nominees.forEach((nominee, index) => {
    if (isMinor(nominee, today) && !nominee.guardian_name) {
      const id = `missing_guardian/${item.id}/${index}`;
      checks.push({ id, type: 'missing_guardian', item, nomineeName: nominee.name });
    }
  });
  const valuationDate = findStaleValuationDate(item, today);
  if (valuationDate) {
    const id = `stale_value/${item.id}/${valuationDate}`;
    checks.push({ id, type: 'stale_value', item, valuationDate });
  }
  return checks;
}

function listBenefitChecks(items: VaultItem[], ownerName: string): ReadinessCheck[] {
  const listHolders = ({ payload }: VaultItem) => payload.holders ?? [OWNER];
  const epfHolders = items
    .filter(item => item.category === 'epf')
    .flatMap(item => listHolders(item).map(({ name }) => ({ name, epfItemId: item.id })));
  const entitlements = items.filter(item => item.kind === 'entitlement');

  return removeDuplicatePeople(epfHolders, ownerName).flatMap(({ epfItemId, ...member }) => {
    const memberKey = getPersonKey(member, ownerName);
    const listedBenefits = entitlements.filter(item =>
      listHolders(item).some(holder => getPersonKey(holder, ownerName) === memberKey),
    );
    return EPF_BENEFITS.filter(
      ({ templateId, abbreviation }) =>
        !listedBenefits.some(
          ({ payload }) =>
            payload.subtype === templateId ||
            foldText(payload.title).split(' ').includes(abbreviation),
        ),
    ).map(({ templateId }) => ({
      id: `suggested_benefit/${templateId}/${member.name ?? ''}`,
      type: 'suggested_benefit' as const,
      templateId,
      member,
      epfItemId,
    }));
  });
}

/** An item in a share that is not active yet is reported once, through that share. */
function listSharingChecks(items: VaultItem[], shares: OpenShare[]): ReadinessCheck[] {
  if (shares.length === 0) {
    return items.length > 0 ? [{ id: 'no_trusted_person', type: 'no_trusted_person' }] : [];
  }
  const shareChecks = shares.flatMap((share): ReadinessCheck[] => {
    const { id, status } = share;
    return status === 'active'
      ? []
      : [{ id: `${status}/${id}`, type: 'incomplete_share', share, status }];
  });
  const validTerms = shares
    .filter(({ status }) => status !== 'invalid_policy')
    .map(({ terms }) => terms);
  if (validTerms.some(({ scope }) => scope === 'full_vault')) {
    return shareChecks;
  }
  const sharedItemIds = new Set(validTerms.flatMap(terms => terms.item_ids));
  const itemChecks = items
    .filter(item => !sharedItemIds.has(item.id))
    .map((item): ReadinessCheck => ({
      id: `unshared_item/${item.id}`,
      type: 'unshared_item',
      item,
    }));
  return [...shareChecks, ...itemChecks];
}

/** Linear in the number of items, since Vault Home runs it after every change. */
export function listReadinessChecks(vault: {
  items: VaultItem[];
  shares: OpenShare[];
  ownerName: string;
  today: CalendarDate;
}): ReadinessCheck[] {
  const { items, shares, ownerName, today } = vault;
  return [
    ...items.flatMap(item => listItemChecks(item, today)),
    ...listBenefitChecks(items, ownerName),
    ...listSharingChecks(items, shares),
  ];
}
