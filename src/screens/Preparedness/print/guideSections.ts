import { CATEGORY_IDS, getCategoryDefinition } from '../../../domain/items/categories';
import type { Person } from '../../../domain/items/itemPayload';
import { getPersonName } from '../../../domain/items/people';
import {
  CLAIM_GUIDES,
  type ClaimGuideId,
  FIRST_STEP_IDS,
  UNCLAIMED_ASSET_PORTALS,
} from '../../../domain/preparedness/claimGuides';
import {
  type ClaimTask,
  getDefaultClaimRoute,
  getGuideId,
  isAccidentCover,
  listClaimRoutes,
  listClaimSteps,
  listClaimTasks,
} from '../../../domain/preparedness/claimTasks';
import { joinParts } from '../../../domain/text';
import type { VaultItem } from '../../../domain/vaultContent';
import { getCategoryName } from '../../Vault/text/categoryText';
import type { DisplayContext } from '../../Vault/text/displayFields';
import { getDeadlineText, getDisclaimer, getRouteLabel, getStepText } from '../claims/claimText';
import { html, type SafeHtml } from './html';
import { renderList, renderRow } from './pageLayout';
import { maskFreeText, type PrintOptions } from './printedFields';

type ItemRoute = Pick<ClaimTask, 'item' | 'route'>;

/** Prints only the routes that `itemRoutes` use. */
function renderGuide(guideId: ClaimGuideId, itemRoutes: ItemRoute[], context: DisplayContext) {
  const { t, language } = context;
  const categoryNames = CATEGORY_IDS.filter(id =>
    itemRoutes.some(({ item }) => getCategoryDefinition(item).id === id),
  ).map(id => getCategoryName(t, id));
  const routes = listClaimRoutes(guideId).filter(route =>
    itemRoutes.some(itemRoute => itemRoute.route === route),
  );
  const papers = CLAIM_GUIDES[guideId].papers.map(id => t(`claims.papers.${id}`));

  return html`<section class="guide">
    <h3>${joinParts(categoryNames)}</h3>
    <p class="muted">${t('claims.contactTitle')}: ${t(`claims.guides.${guideId}.contact`)}</p>
    ${routes.map(route =>
      renderRow(
        route === 'standard' ? t('claims.stepsTitle') : getRouteLabel(t, guideId, route),
        '',
        renderList(listClaimSteps(guideId, route).map(id => getStepText(t, language, id))),
      ),
    )}
    ${renderRow(t('claims.papersTitle'), '', html`${joinParts(papers)}`)}
  </section>`;
}

export function renderGuideSections(
  items: VaultItem[],
  deceased: Person,
  context: DisplayContext,
  options: PrintOptions,
): SafeHtml {
  const { t, language, ownerName } = context;
  const tasks = listClaimTasks(items, deceased, ownerName);
  const itemRoutes = [
    ...items.map(item => ({ item, route: getDefaultClaimRoute(item) })),
    ...tasks,
  ];
  const guideIds = [...new Set(items.map(getGuideId))];

  return html`<h2 class="new-page">${t('claims.afterDeath.title')}</h2>
    <p class="muted">
      ${t('preparedness.print.afterDeathOf', { name: getPersonName(deceased, ownerName) })}
    </p>
    <h3>${t('claims.afterDeath.first')}</h3>
    ${renderList(FIRST_STEP_IDS.map(id => t(`claims.firstSteps.${id}`)))}
    ${tasks.some(task => task.deadline) && html`<h3>${t('claims.afterDeath.urgent')}</h3>`}
    ${tasks.map(
      ({ item, deadline }) =>
        deadline &&
        renderRow(
          maskFreeText(item.payload.title, options),
          isAccidentCover(item) ? t('claims.accidentOnly') : '',
          html`${getDeadlineText(t, deadline)}`,
        ),
    )}
    <h2>${t('claims.howToClaim')}</h2>
    <p class="note">${getDisclaimer(t, language)}</p>
    ${guideIds.map(guideId =>
      renderGuide(
        guideId,
        itemRoutes.filter(({ item }) => getGuideId(item) === guideId),
        context,
      ),
    )}
    <section class="guide">
      <h2>${t('claims.portals.title')}</h2>
      <p class="muted">${t('claims.portals.limitation')}</p>
      ${UNCLAIMED_ASSET_PORTALS.map(({ id, url }) =>
        renderRow(t(`claims.portals.${id}.name`), t(`claims.portals.${id}.scope`), html`${url}`),
      )}
    </section>`;
}
