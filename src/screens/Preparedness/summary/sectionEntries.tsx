import type { TFunction } from 'i18next';

import { EmptyState, type IllustrationName } from '../../../components';
import { groupByInstitution } from '../../../domain/preparedness/summaryGroups';
import { DocumentRow } from '../../Documents/components/DocumentRow';
import { createBlockEntry, createGroupEntries, type ListEntry } from '../listEntries';
import { createNomineeEntries } from './nomineeEntries';
import { SummaryItemRow } from './SummaryItemRow';
import type { Summary } from './useSummary';

export const SUMMARY_SECTIONS = [
  'asset',
  'liability',
  'entitlement',
  'nominees',
  'documents',
] as const;
export type SummarySection = (typeof SUMMARY_SECTIONS)[number];

const EMPTY_ILLUSTRATIONS: Record<SummarySection, IllustrationName> = {
  asset: 'trunk',
  liability: 'liability',
  entitlement: 'gift',
  nominees: 'family',
  documents: 'documents',
};

/** Wills under their own heading, then the other documents if `areOthersIncluded`. */
function createDocumentEntries(t: TFunction, summary: Summary, areOthersIncluded: boolean) {
  const titlesById = new Map(summary.items.map(item => [item.id, item.payload.title]));
  const createRows = (isWill: boolean) =>
    summary.documents
      .filter(document => (document.payload.label === 'will') === isWill)
      .map(document => ({
        key: document.id,
        type: 'document',
        element: (
          <DocumentRow
            document={document}
            itemTitles={document.item_ids.flatMap(id => titlesById.get(id) ?? [])}
          />
        ),
      }));

  return [
    ...createGroupEntries({ key: 'wills', title: t('documents.labels.will') }, createRows(true)),
    ...createGroupEntries(
      { key: 'documents', title: t('preparedness.summary.sections.documents') },
      areOthersIncluded ? createRows(false) : [],
    ),
  ];
}

function createRecordEntries(t: TFunction, summary: Summary, section: SummarySection): ListEntry[] {
  if (section === 'nominees') {
    return createNomineeEntries(t, summary);
  }
  if (section === 'documents') {
    return createDocumentEntries(t, summary, true);
  }
  const groups = groupByInstitution(summary.items.filter(item => item.kind === section));
  return [
    ...(section === 'asset' ? createDocumentEntries(t, summary, false) : []),
    ...groups.flatMap(({ key, name, items }) =>
      createGroupEntries(
        {
          key: `institution/${key}`,
          title: name,
          detail: t('common.recordCount', { count: items.length }),
        },
        items.map(item => ({
          key: item.id,
          type: 'item',
          element: <SummaryItemRow item={item} ownerName={summary.ownerName} />,
        })),
      ),
    ),
  ];
}

export function createSectionEntries(
  t: TFunction,
  summary: Summary,
  section: SummarySection,
): ListEntry[] {
  const entries = createRecordEntries(t, summary, section);
  const emptyState = (
    <EmptyState
      illustration={EMPTY_ILLUSTRATIONS[section]}
      title={t(`preparedness.summary.empty.${section}`)}
      message={t(`preparedness.summary.emptyHint.${summary.coverage}`)}
    />
  );
  return entries.length > 0 ? entries : [createBlockEntry('empty', emptyState)];
}
