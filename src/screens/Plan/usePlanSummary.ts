import { useTranslation } from 'react-i18next';

import { formatLocalDate } from '../../domain/calendarDate';
import { getPlanPeriod, type PlanPeriod } from '../../domain/planPeriod';
import { useLanguage } from '../../store/preferencesStore';
import { useSyncActions, useSyncStore } from '../../store/syncStore';

export interface PlanSummary {
  period: PlanPeriod;
  title: string;
  description: string;
}

/** The current plan in the user's words. Null until the device's first sync. */
export function usePlanSummary(): PlanSummary | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const entitlement = useSyncStore(state => state.account?.entitlement);
  const now = useSyncActions().getServerTime();
  if (entitlement === undefined) {
    return null;
  }

  const period = getPlanPeriod(entitlement, now);
  if (period.name === 'free') {
    return { period, title: t('plan.name.free'), description: t('plan.period.free') };
  }
  const date = formatLocalDate(period.endsAt, language);
  if (period.name === 'trial') {
    const description = t('plan.period.trial', { count: period.remainingDayCount, date });
    return { period, title: t('plan.name.trial'), description };
  }
  return {
    period,
    title: t(period.name === 'subscription' ? 'plan.name.premium' : 'plan.name.free'),
    description: t(`plan.period.${period.name}`, { date }),
  };
}
