import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  Screen,
  Skeleton,
  SkeletonList,
} from '../../components';
import type { Person } from '../../domain/items/itemPayload';
import { OWNER } from '../../domain/items/people';
import { useIsVaultLoading } from '../../hooks/useIsVaultLoading';
import type { RootScreenProps } from '../../navigation/types';
import { useSyncActions } from '../../store/syncStore';
import { radii } from '../../theme';
import { AfterDeathCard } from './claims/AfterDeathCard';
import { createClaimTaskEntries } from './claims/claimTaskEntries';
import { createBlockEntry, EntryListScreen } from './listEntries';
import { PrintSummarySheet } from './print/PrintSummarySheet';
import {
  createSectionEntries,
  SUMMARY_SECTIONS,
  type SummarySection,
} from './summary/sectionEntries';
import { SummaryHeader } from './summary/SummaryHeader';
import { type Summary, useSummary } from './summary/useSummary';

function SummaryList({ summary, isPreview }: { summary: Summary; isPreview: boolean }) {
  const { t } = useTranslation();
  const { syncNow } = useSyncActions();
  const [section, setSection] = useState<SummarySection>('asset');
  /** Null while "After a death" is collapsed. */
  const [deceased, setDeceased] = useState<Person | null>(null);
  const [isPrintSheetVisible, setIsPrintSheetVisible] = useState(false);
  const hasRecords = summary.items.length + summary.documents.length > 0;

  const entries = useMemo(() => {
    const sectionChips = (
      <ChipRow isWrapped>
        {SUMMARY_SECTIONS.map(value => (
          <Chip
            key={value}
            label={t(`preparedness.summary.sections.${value}`)}
            isSelected={value === section}
            onPress={() => setSection(value)}
          />
        ))}
      </ChipRow>
    );
    return [
      ...(deceased ? createClaimTaskEntries(t, summary, deceased) : []),
      createBlockEntry('sections', sectionChips),
      ...createSectionEntries(t, summary, section),
    ];
  }, [t, summary, section, deceased]);

  return (
    <>
      <EntryListScreen
        title={t('navigation.pages.PreparednessSummary')}
        actions={
          hasRecords && (
            <IconButton
              icon="printer-outline"
              label={t('preparedness.print.title')}
              onPress={() => setIsPrintSheetVisible(true)}
            />
          )
        }
        listHeader={
          <>
            <SummaryHeader summary={summary} isPreview={isPreview} />
            {hasRecords && (
              <AfterDeathCard
                summary={summary}
                deceased={deceased}
                onToggle={() => setDeceased(deceased ? null : OWNER)}
                onSelectDeceased={setDeceased}
              />
            )}
          </>
        }
        data={entries}
        onRefresh={syncNow}
      />
      <PrintSummarySheet
        isVisible={isPrintSheetVisible}
        summary={summary}
        deceased={deceased ?? OWNER}
        onClose={() => setIsPrintSheetVisible(false)}
      />
    </>
  );
}

export function PreparednessSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'PreparednessSummary'>) {
  const { vaultId, previewShareId } = route.params;
  const { t } = useTranslation();
  const summary = useSummary(vaultId, previewShareId);
  const isLoading = useIsVaultLoading(vaultId);

  if (summary) {
    return <SummaryList key={vaultId} summary={summary} isPreview={previewShareId !== undefined} />;
  }
  return (
    <Screen title={t('navigation.pages.PreparednessSummary')}>
      {isLoading ? (
        <>
          <Skeleton height={132} radius={radii.sheet} />
          <SkeletonList />
        </>
      ) : (
        <EmptyState
          illustration="key"
          title={t('preparedness.summary.unavailableTitle')}
          message={t('preparedness.summary.unavailableMessage')}
          action={{ label: t('vault.detail.goBack'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
