import { useTranslation } from 'react-i18next';

import {
  CardGroup,
  ChoiceCards,
  Screen,
  Section,
  SegmentedControl,
  SwitchRow,
  Text,
} from '../../../components';
import { ACCESS_DELAY_DAYS } from '../../../domain/shareRecords';
import { ContinueButton, StepHeading, type TermsStepProps } from './stepParts';

const PERMISSION_OPTIONS = [
  { value: 'view', icon: 'eye-outline' },
  { value: 'edit', icon: 'pencil-outline' },
] as const;

export function AccessStep({ frameProps, terms, onChange, onContinue }: TermsStepProps) {
  const { t } = useTranslation();
  const dayCount = terms.access_delay_days;
  return (
    <Screen {...frameProps} footer={<ContinueButton onPress={onContinue} />}>
      <StepHeading title={t('sharing.editor.access.title')} />
      <ChoiceCards
        label={t('sharing.editor.access.title')}
        options={PERMISSION_OPTIONS.map(option => ({
          ...option,
          label: t(`sharing.permission.${option.value}`),
          description: t(`sharing.editor.access.${option.value}`),
        }))}
        value={terms.permission}
        onChange={permission => onChange({ ...terms, permission })}
      />
      <Section title={t('sharing.editor.access.when')}>
        <CardGroup>
          <SwitchRow
            icon="timer-sand"
            tone="warning"
            title={t('sharing.editor.access.emergency')}
            subtitle={t('sharing.editor.access.emergencyHint')}
            value={dayCount !== null}
            onChange={isEmergency =>
              onChange({ ...terms, access_delay_days: isEmergency ? ACCESS_DELAY_DAYS[0] : null })
            }
          />
        </CardGroup>
      </Section>
      {dayCount !== null && (
        <Section title={t('sharing.editor.access.delay')}>
          <SegmentedControl
            label={t('sharing.editor.access.delay')}
            options={ACCESS_DELAY_DAYS.map(days => ({
              value: days,
              label: t('sharing.editor.access.days', { dayCount: days }),
            }))}
            value={dayCount}
            onChange={days => onChange({ ...terms, access_delay_days: days })}
          />
          <Text variant="caption" color="onSurfaceVariant">
            {t('sharing.editor.access.delayHint', { dayCount })}
          </Text>
        </Section>
      )}
    </Screen>
  );
}
