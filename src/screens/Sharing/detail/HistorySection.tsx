import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, ErrorNotice, Notice, Section, SkeletonList, Text } from '../../../components';
import type { ShareEvent } from '../../../domain/shareRecords';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useOwnVaultId } from '../../../store/vaultStore';
import { type AppTheme, radii, spacing, typography, useThemedStyles } from '../../../theme';
import { useChangeLabels } from '../../Sync/useChangeLabels';
import { useItemTitle } from '../hooks/useItemTitle';
import { getPeerLabel } from '../text/shareText';
import { useShareEvents } from './useShareEvents';

const COLLAPSED_EVENT_COUNT = 5;
const DOT_SIZE = 10;

function EventRow(props: { share: ShareView; event: ShareEvent; isLast: boolean }) {
  const { share, event, isLast } = props;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { formatTime } = useChangeLabels();
  const title = useItemTitle(share.record.vault_id, event.item_id) ?? t('sharing.history.anItem');
  const actor = event.actor_id === useOwnVaultId() ? t('sync.you') : getPeerLabel(share);
  const titleLineHeight = typography.label.lineHeight * useWindowDimensions().fontScale;
  return (
    <View accessible style={styles.event}>
      <View style={[styles.rail, { paddingTop: (titleLineHeight - DOT_SIZE) / 2 }]}>
        <View style={styles.dot} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.texts}>
        <Text variant="label">{t(`sharing.history.events.${event.type}`, { title })}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {`${actor} · ${formatTime(event.created_at)}`}
        </Text>
      </View>
    </View>
  );
}

function UnloadedHistory({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (useIsOffline()) {
    return <Notice tone="neutral" icon="cloud-off-outline" message={t('common.needsConnection')} />;
  }
  return error === null ? (
    <SkeletonList rowCount={2} />
  ) : (
    <ErrorNotice message={getErrorMessage(t, error)} onRetry={onRetry} />
  );
}

export function HistorySection({ share }: { share: ShareView }) {
  const { t } = useTranslation();
  const { events, error, reloadEvents } = useShareEvents(share.record);
  const [isExpanded, setIsExpanded] = useState(false);
  const canExpand = !isExpanded && (events?.length ?? 0) > COLLAPSED_EVENT_COUNT;
  const visibleEvents = canExpand ? events?.slice(0, COLLAPSED_EVENT_COUNT) : events;
  const expandAction = { label: t('sharing.history.showAll'), onPress: () => setIsExpanded(true) };
  return (
    <Section title={t('sharing.history.title')} action={canExpand ? expandAction : undefined}>
      {visibleEvents ? (
        <Card>
          {visibleEvents.map((event, index) => (
            <EventRow
              key={event.id}
              share={share}
              event={event}
              isLast={index === visibleEvents.length - 1}
            />
          ))}
        </Card>
      ) : (
        <UnloadedHistory error={error} onRetry={reloadEvents} />
      )}
    </Section>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    event: { flexDirection: 'row', gap: spacing.md },
    rail: { alignItems: 'center', gap: spacing.xs },
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
    // The negative margin bridges the card's gap to the next dot.
    line: { flex: 1, width: 2, marginBottom: -spacing.md, backgroundColor: colors.outlineVariant },
    texts: { flex: 1 },
  });
