import type { TFunction } from 'i18next';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardGroup, EmptyState, SegmentedControl, SkeletonList } from '../../components';
import {
  READINESS_CHECK_TYPES,
  type ReadinessCheck,
} from '../../domain/preparedness/readinessChecks';
import { useOwnVaultId } from '../../store/vaultStore';
import { createBlockEntry, createGroupEntries, EntryListScreen } from './listEntries';
import { ReadinessCheckRow } from './readiness/ReadinessCheckRow';
import { useReadinessChecks } from './readiness/useReadinessChecks';
import { createSectionEntries } from './summary/sectionEntries';
import { OwnSummaryRow } from './summary/OwnSummaryRow';
import { useSummary } from './summary/useSummary';

const VIEWS = ['checks', 'nominees'] as const;

function createCheckRow(check: ReadinessCheck) {
  return { key: check.id, type: 'check', element: <ReadinessCheckRow check={check} /> };
}

function getRemainingDayCount(check: ReadinessCheck): number {
  return check.type === 'deadline' ? check.deadline.remainingDayCount : 0;
}

function createOpenCheckEntries(t: TFunction, checks: ReadinessCheck[]) {
  if (checks.length === 0) {
    const emptyState = (
      <EmptyState
        illustration="checklist"
        title={t('preparedness.readiness.allClear')}
        message={t('preparedness.readiness.allClearHint')}
      />
    );
    return [createBlockEntry('all_clear', emptyState)];
  }
  return READINESS_CHECK_TYPES.flatMap(type =>
    createGroupEntries(
      { key: type, title: t(`preparedness.readiness.groups.${type}`) },
      checks
        .filter(check => check.type === type)
        .sort((first, second) => getRemainingDayCount(first) - getRemainingDayCount(second))
        .map(createCheckRow),
    ),
  );
}

export function ReadinessChecksScreen() {
  const { t } = useTranslation();
  const summary = useSummary(useOwnVaultId());
  const { openChecks, dismissedChecks } = useReadinessChecks();
  const [view, setView] = useState<(typeof VIEWS)[number]>('checks');
  const [areDismissedVisible, setAreDismissedVisible] = useState(false);

  const entries = useMemo(() => {
    if (!summary) {
      return [createBlockEntry('loading', <SkeletonList />)];
    }
    if (view === 'nominees') {
      return createSectionEntries(t, summary, 'nominees');
    }
    return [
      ...createOpenCheckEntries(t, openChecks),
      ...createGroupEntries(
        { key: 'dismissed', title: t('preparedness.readiness.dismissed') },
        areDismissedVisible ? dismissedChecks.map(createCheckRow) : [],
      ),
    ];
  }, [t, summary, view, openChecks, dismissedChecks, areDismissedVisible]);

  const dismissedToggle = view === 'checks' && dismissedChecks.length > 0 && (
    <Button
      variant="text"
      isCompact
      label={
        areDismissedVisible
          ? t('preparedness.readiness.hideDismissed')
          : t('preparedness.readiness.showDismissed', { count: dismissedChecks.length })
      }
      onPress={() => setAreDismissedVisible(!areDismissedVisible)}
    />
  );

  return (
    <EntryListScreen
      title={t('navigation.pages.ReadinessChecks')}
      listHeader={
        <SegmentedControl
          label={t('preparedness.readiness.viewLabel')}
          options={VIEWS.map(value => ({
            value,
            label: t(`preparedness.readiness.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      }
      data={entries}
      listFooter={
        <>
          {dismissedToggle}
          <CardGroup>
            <OwnSummaryRow />
          </CardGroup>
        </>
      }
    />
  );
}
