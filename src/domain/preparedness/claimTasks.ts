import { getCategoryDefinition } from '../items/categories';
import type { Person } from '../items/itemPayload';
import { getPersonKey, OWNER, removeDuplicatePeople } from '../items/people';
import type { ItemContent, VaultItem } from '../vaultContent';
import {
  ACCIDENT_TEMPLATE_IDS,
  CLAIM_DEADLINES,
  CLAIM_GUIDES,
  CLAIM_ROUTES,
  type ClaimDeadline,
  type ClaimGuideId,
  type ClaimRoute,
  type ClaimStepId,
  GUIDE_IDS_BY_CATEGORY,
} from './claimGuides';

export interface ClaimTask {
  item: VaultItem;
  route: ClaimRoute;
  deadline: ClaimDeadline | undefined;
}

export function getGuideId(item: ItemContent): ClaimGuideId {
  return GUIDE_IDS_BY_CATEGORY[getCategoryDefinition(item).id];
}

/** Empty if the guide has no such route. */
export function listClaimSteps(guideId: ClaimGuideId, route: ClaimRoute): readonly ClaimStepId[] {
  const guide: Partial<Record<ClaimRoute, readonly ClaimStepId[]>> = CLAIM_GUIDES[guideId];
  return guide[route] ?? [];
}

export function listClaimRoutes(guideId: ClaimGuideId): ClaimRoute[] {
  return CLAIM_ROUTES.filter(route => listClaimSteps(guideId, route).length > 0);
}

function getTemplateId({ kind, payload }: ItemContent): string | undefined {
  return kind === 'entitlement' ? payload.subtype : undefined;
}

export function findClaimDeadline(item: ItemContent): ClaimDeadline | undefined {
  const deadlineId = getTemplateId(item) ?? getGuideId(item);
  return CLAIM_DEADLINES.find(id => id === deadlineId);
}

export function isAccidentCover(item: ItemContent): boolean {
  return ACCIDENT_TEMPLATE_IDS.some(id => id === getTemplateId(item));
}

function listHolders({ kind, payload: { holders = [OWNER], co_borrower } }: ItemContent): Person[] {
  return kind === 'liability' && co_borrower ? [...holders, { name: co_borrower }] : holders;
}

function listInsuredPeople({ category, payload }: ItemContent): Person[] {
  if (category === 'insurance_life') {
    return payload.life_assured ?? [OWNER];
  }
  return category === 'insurance_health' ? (payload.insured_members ?? []) : [];
}

/** The owner, followed by everyone who holds one of `items` or is insured by one. */
export function listClaimSubjects(items: ItemContent[], ownerName: string): Person[] {
  const people = items.flatMap(item => [...listHolders(item), ...listInsuredPeople(item)]);
  return removeDuplicatePeople([OWNER, ...people], ownerName);
}

function getSoleHolderRoute(item: ItemContent): ClaimRoute {
  if (listClaimRoutes(getGuideId(item)).includes('standard')) {
    return 'standard';
  }
  return item.payload.nominees.length > 0 ? 'nominee' : 'no_nominee';
}

/** The route that a guide opens on when the reader has not said who died. */
export function getDefaultClaimRoute(item: ItemContent): ClaimRoute {
  const hasSurvivorRoute = listClaimRoutes(getGuideId(item)).includes('survivor');
  return hasSurvivorRoute && listHolders(item).length > 1 ? 'survivor' : getSoleHolderRoute(item);
}

/** Null if `deceased` neither held `item` nor was insured by it. */
function findClaimRoute(item: ItemContent, deceased: Person, ownerName: string): ClaimRoute | null {
  const deceasedKey = getPersonKey(deceased, ownerName);
  const isDeceased = (person: Person) => getPersonKey(person, ownerName) === deceasedKey;
  const isHolder = listHolders(item).some(isDeceased);
  const isInsured = listInsuredPeople(item).some(isDeceased);

  if (!isHolder && !isInsured) {
    return null;
  }
  if (item.category === 'insurance_life') {
    return isInsured ? getSoleHolderRoute(item) : 'survivor';
  }
  return isHolder ? getDefaultClaimRoute(item) : 'survivor';
}

/** What to do after the death of `deceased`, earliest deadline first. */
export function listClaimTasks(
  items: VaultItem[],
  deceased: Person,
  ownerName: string,
): ClaimTask[] {
  const getRank = ({ deadline }: ClaimTask) =>
    deadline ? CLAIM_DEADLINES.indexOf(deadline) : CLAIM_DEADLINES.length;

  return (
    items
      // PM-JAY is cashless treatment, and pays nothing on a death.
      .filter(item => getTemplateId(item) !== 'pmjay')
      .flatMap(item => {
        const route = findClaimRoute(item, deceased, ownerName);
        return route ? [{ item, route, deadline: findClaimDeadline(item) }] : [];
      })
      .sort((first, second) => getRank(first) - getRank(second))
  );
}

/** A key of `PrivateState.completed_claim_steps`. */
export function getClaimStepKey(item: VaultItem, stepId: ClaimStepId): string {
  return `${item.id}/${stepId}`;
}
