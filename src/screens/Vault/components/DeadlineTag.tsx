import { useTranslation } from 'react-i18next';

import { Tag } from '../../../components';
import type { Deadline } from '../../../domain/items/deadlines';

export function DeadlineTag({ deadline: { remainingDayCount } }: { deadline: Deadline }) {
  const { t } = useTranslation();
  if (remainingDayCount < 0) {
    return <Tag tone="error" label={t('vault.item.overdue')} />;
  }
  const label =
    remainingDayCount === 0
      ? t('vault.item.dueToday')
      : t('vault.item.dueIn', { count: remainingDayCount });
  return <Tag tone="warning" icon="calendar-clock" label={label} />;
}
