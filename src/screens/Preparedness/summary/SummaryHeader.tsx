import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard, Notice, Text } from '../../../components';
import { formatLocalDate } from '../../../domain/calendarDate';
import { joinParts } from '../../../domain/text';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useLanguage } from '../../../store/preferencesStore';
import { getPeerLabel } from '../../Sharing/text/shareText';
import { useAmountFormatters } from '../../Vault/hooks/useAmountFormatters';
import { listTotals } from './summaryText';
import type { Summary } from './useSummary';

function PreviewNotice({ share }: { share: ShareView }) {
  const { t } = useTranslation();
  const isOpen = share.status === 'active' && (share.emergencyStatus ?? 'open') === 'open';
  return (
    <Notice
      icon="eye-outline"
      message={t(`preparedness.summary.${isOpen ? 'preview' : 'previewNotOpen'}`, {
        name: getPeerLabel(share),
      })}
    />
  );
}

export function SummaryHeader({ summary, isPreview }: { summary: Summary; isPreview: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatCompact } = useAmountFormatters();
  const { items, documents, ownerName, coverage, share, unreadableCount } = summary;
  const { statistics, missingText } = listTotals(t, summary, formatCompact);
  const updatedAt = useMemo(
    () => [...items, ...documents].reduce((time, record) => Math.max(time, record.updated_at), 0),
    [items, documents],
  );

  return (
    <>
      {isPreview && share && <PreviewNotice share={share} />}
      <HeroCard statistics={items.length > 0 ? statistics : []}>
        <Text variant="header" color="onBrand" isHeading>
          {t('preparedness.summary.title', { name: ownerName })}
        </Text>
        <Text variant="caption" color="onBrandMuted">
          {joinParts([
            t(`preparedness.summary.coverage.${coverage}`),
            updatedAt > 0 &&
              t('preparedness.summary.updated', {
                date: formatLocalDate(updatedAt, language),
              }),
            missingText,
          ])}
        </Text>
      </HeroCard>
      {coverage === 'items' && (
        <Notice tone="neutral" message={t('preparedness.summary.partial', { name: ownerName })} />
      )}
      {!isPreview && share?.status === 'awaiting_keys' && (
        <Notice
          tone="warning"
          message={t('preparedness.summary.awaitingKeys', { name: ownerName })}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={t('preparedness.summary.unreadable', { count: unreadableCount })}
        />
      )}
    </>
  );
}
