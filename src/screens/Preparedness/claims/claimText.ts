import type { TFunction } from 'i18next';

import { formatCompactAmount } from '../../../domain/amountWords';
import { formatCalendarDate } from '../../../domain/calendarDate';
import type { Language } from '../../../domain/language';
import {
  CLAIM_FACTS,
  CLAIM_GUIDES_REVIEW_DATE,
  CLAIM_LIMITS,
  type ClaimDeadline,
  type ClaimGuideId,
  type ClaimRoute,
  type ClaimStepId,
} from '../../../domain/preparedness/claimGuides';
import { getGuideId } from '../../../domain/preparedness/claimTasks';
import type { ItemContent } from '../../../domain/vaultContent';

/** A debt or a will is not claimed, so its guide has another title. */
export function getGuideTitle(t: TFunction, item: ItemContent): string {
  const isClaimed = item.kind !== 'liability' && getGuideId(item) !== 'will';
  return t(isClaimed ? 'claims.howToClaim' : 'claims.whatToDo');
}

export function getRouteLabel(t: TFunction, guideId: ClaimGuideId, route: ClaimRoute): string {
  return route === 'survivor' && (guideId === 'life' || guideId === 'health')
    ? t(`claims.survivorRoutes.${guideId}`)
    : t(`claims.routes.${route}`);
}

export function getStepText(t: TFunction, language: Language, stepId: ClaimStepId): string {
  const limits = Object.fromEntries(
    Object.entries(CLAIM_LIMITS).map(([name, paise]) => [
      name,
      formatCompactAmount(paise, language),
    ]),
  );
  return t(`claims.steps.${stepId}`, { replace: { ...CLAIM_FACTS, ...limits } });
}

export function getDeadlineText(t: TFunction, deadline: ClaimDeadline): string {
  return t(`claims.deadlines.${deadline}`, { replace: CLAIM_FACTS });
}

export function getDisclaimer(t: TFunction, language: Language): string {
  return t('claims.disclaimer', { date: formatCalendarDate(CLAIM_GUIDES_REVIEW_DATE, language) });
}
