import { createTestItem, createTestNominee } from '../../../testing/itemFactory';
import { CATEGORY_IDS } from '../items/categories';
import { createInitialContent } from '../items/form/formValues';
import type { ItemPayload } from '../items/itemPayload';
import { OWNER } from '../items/people';
import type { VaultItem } from '../vaultContent';
import {
  getDefaultClaimRoute,
  getGuideId,
  listClaimSteps,
  listClaimSubjects,
  listClaimTasks,
} from './claimTasks';

const OWNER_NAME = 'Meera Sharma';
const SPOUSE = { name: 'Arjun Sharma' };
const nominees = [createTestNominee()];

function listRoutes(item: VaultItem, deceased = OWNER) {
  return listClaimTasks([item], deceased, OWNER_NAME).map(task => task.route);
}

function createBenefit(subtype: string) {
  return createTestItem({ kind: 'entitlement', category: 'other', payload: { subtype } });
}

function createLifePolicy(payload: Partial<ItemPayload>) {
  return createTestItem({ category: 'insurance_life', payload: { nominees, ...payload } });
}

describe('listClaimTasks', () => {
  it('takes the nominee route for a sole holding with a nominee', () => {
    expect(listRoutes(createTestItem({ payload: { nominees } }))).toEqual(['nominee']);
  });

  it('takes the route without a nominee when none is recorded', () => {
    expect(listRoutes(createTestItem())).toEqual(['no_nominee']);
  });

  it('takes the survivor route for a joint holding, even with a nominee', () => {
    const item = createTestItem({ payload: { holders: [OWNER, SPOUSE], nominees } });

    expect(listRoutes(item, SPOUSE)).toEqual(['survivor']);
  });

  it('omits an item that somebody else holds', () => {
    expect(listRoutes(createTestItem({ payload: { holders: [SPOUSE] } }))).toEqual([]);
  });

  it('omits an item on which the deceased is only a nominee', () => {
    const item = createTestItem({ payload: { nominees: [createTestNominee(SPOUSE)] } });

    expect(listRoutes(item, SPOUSE)).toEqual([]);
  });

  it('recognises the owner’s name typed as a holder', () => {
    const item = createTestItem({ payload: { holders: [{ name: 'meera sharma' }] } });

    expect(listRoutes(item)).toEqual(['no_nominee']);
  });

  it('claims a life policy when the insured person died', () => {
    expect(listRoutes(createLifePolicy({ life_assured: [SPOUSE] }), SPOUSE)).toEqual(['nominee']);
  });

  it('does not claim a life policy when only its holder died', () => {
    expect(listRoutes(createLifePolicy({ life_assured: [SPOUSE] }))).toEqual(['survivor']);
  });

  it('includes a health policy when a covered member died', () => {
    const item = createTestItem({
      category: 'insurance_health',
      payload: { insured_members: [SPOUSE] },
    });

    expect(listRoutes(item, SPOUSE)).toEqual(['survivor']);
  });

  it('treats a co-borrower as a surviving holder', () => {
    const item = createTestItem({
      kind: 'liability',
      category: 'loan',
      payload: { co_borrower: SPOUSE.name },
    });

    expect(listRoutes(item)).toEqual(['survivor']);
  });

  it('omits PM-JAY, which pays nothing on a death', () => {
    expect(listRoutes(createBenefit('pmjay'))).toEqual([]);
  });

  it('orders tasks by deadline, and those without one last', () => {
    const items = [createTestItem(), ...['rupay_cover', 'pmjjby', 'lpg_cover'].map(createBenefit)];

    const deadlines = listClaimTasks(items, OWNER, OWNER_NAME).map(task => task.deadline);

    expect(deadlines).toEqual(['lpg_cover', 'pmjjby', 'rupay_cover', undefined]);
  });
});

describe('listClaimSubjects', () => {
  it('lists the owner, holders and insured people, but not nominees', () => {
    const items = [createLifePolicy({ life_assured: [SPOUSE] })];

    expect(listClaimSubjects(items, OWNER_NAME)).toEqual([OWNER, SPOUSE]);
  });
});

describe('getDefaultClaimRoute', () => {
  it.each(CATEGORY_IDS)('has steps for every kind of %s holding', categoryId => {
    const content = createInitialContent(categoryId);
    const stepCounts = [{}, { nominees }, { holders: [OWNER, SPOUSE] }].map(payload => {
      const item = { ...content, payload: { ...content.payload, ...payload } };
      return listClaimSteps(getGuideId(item), getDefaultClaimRoute(item)).length;
    });

    expect(stepCounts).not.toContain(0);
  });
});
