import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, CardGroup, type IconName, Notice, SwitchRow } from '../../../components';
import type { Person } from '../../../domain/items/itemPayload';
import { useToday } from '../../../hooks/useToday';
import type { Summary } from '../summary/useSummary';
import { PrintButton } from './PrintButton';
import { DEFAULT_PRINT_OPTIONS, type PrintOptions } from './printedFields';
import { renderSummaryPage } from './summaryPage';

const OPTION_ROWS: { name: keyof PrintOptions; icon: IconName }[] = [
  { name: 'hasFullIdentifiers', icon: 'pound' },
  { name: 'hasAmounts', icon: 'currency-inr' },
  { name: 'hasNotes', icon: 'note-text-outline' },
  { name: 'hasGuides', icon: 'sign-direction' },
];

interface PrintSummarySheetProps {
  isVisible: boolean;
  summary: Summary;
  deceased: Person;
  onClose: () => void;
}

/** Stays open during printing: iOS cannot present the print dialog while a sheet closes. */
export function PrintSummarySheet({ summary, deceased, ...sheetProps }: PrintSummarySheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [options, setOptions] = useState(DEFAULT_PRINT_OPTIONS);
  return (
    <BottomSheet
      {...sheetProps}
      title={t('preparedness.print.title')}
      footer={
        <PrintButton
          label={t('preparedness.print.action')}
          jobName={t('preparedness.print.summaryJobName', { date: today })}
          renderHtml={context => renderSummaryPage(summary, deceased, context, options)}
        />
      }
    >
      <CardGroup>
        {OPTION_ROWS.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`preparedness.print.options.${name}.title`)}
            subtitle={t(`preparedness.print.options.${name}.hint`)}
            value={options[name]}
            onChange={value => setOptions({ ...options, [name]: value })}
          />
        ))}
      </CardGroup>
      <Notice tone="primary" message={t('preparedness.print.warning')} />
    </BottomSheet>
  );
}
