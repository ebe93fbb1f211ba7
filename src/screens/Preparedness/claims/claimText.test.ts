import { CLAIM_DEADLINES, CLAIM_GUIDES } from '../../../domain/preparedness/claimGuides';
import { listClaimRoutes, listClaimSteps } from '../../../domain/preparedness/claimTasks';
import { createI18n } from '../../../i18n/createI18n';
import { en } from '../../../i18n/en';
import { hi } from '../../../i18n/hi';
import { getDeadlineText, getStepText } from './claimText';

const guideIds = Object.keys(CLAIM_GUIDES) as (keyof typeof CLAIM_GUIDES)[];
const stepIds = guideIds.flatMap(guideId =>
  listClaimRoutes(guideId).flatMap(route => listClaimSteps(guideId, route)),
);

describe.each([
  ['en', en],
  ['hi', hi],
] as const)('claim guides in %s', (language, messages) => {
  const { t } = createI18n(language);

  it('state no figure except through the sourced facts', () => {
    expect(JSON.stringify(messages.claims)).not.toMatch(/[\d०-९₹]/);
  });

  it('have a fact for every placeholder', () => {
    const texts = [
      ...stepIds.map(id => getStepText(t, language, id)),
      ...CLAIM_DEADLINES.map(id => getDeadlineText(t, id)),
    ];

    expect(texts.filter(text => text.includes('{{'))).toEqual([]);
  });

  it('never mention an heir on a nominee’s route', () => {
    const texts = guideIds
      .flatMap(guideId => listClaimSteps(guideId, 'nominee'))
      .map(id => getStepText(t, language, id));

    expect(texts.filter(text => /\bheir|वारिस/.test(text))).toEqual([]);
  });
});
