import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Chip } from '../../../../components';
import type { ItemFormValues } from '../../../../domain/items/form/formValues';
import { spacing } from '../../../../theme';
import { DateInput } from '../DateInput';
import { PlainInput } from '../TextInputs';

export interface NomineeActions {
  onRemove: () => void;
  /** Absent unless the order of the nominees matters and this one is not first. */
  onMoveUp?: () => void;
}

interface NomineeDetailsProps extends NomineeActions {
  index: number;
  displayName: string;
}

export function NomineeDetails({ index, displayName, onRemove, onMoveUp }: NomineeDetailsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<ItemFormValues>();
  const path = `nominees.${index}` as const;
  const minorField = useController({ control, name: `${path}.is_minor` }).field;

  return (
    <View style={styles.details}>
      <PlainInput
        name={`${path}.name`}
        nextName={`${path}.relation`}
        label={t('vault.nominees.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PlainInput
        name={`${path}.relation`}
        nextName={minorField.value ? `${path}.date_of_birth` : undefined}
        label={t('vault.nominees.relation')}
        placeholder={t('vault.nominees.relationPlaceholder')}
      />
      {minorField.value && (
        <>
          <DateInput
            name={`${path}.date_of_birth`}
            nextName={`${path}.guardian_name`}
            label={t('vault.nominees.dateOfBirth')}
          />
          <PlainInput
            name={`${path}.guardian_name`}
            label={t('vault.nominees.guardian')}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </>
      )}
      <View style={styles.actions}>
        <Chip
          label={t('vault.nominees.isMinor')}
          icon={minorField.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          isSelected={minorField.value}
          onPress={() => minorField.onChange(!minorField.value)}
        />
        {onMoveUp && (
          <Button variant="text" isCompact label={t('vault.nominees.moveUp')} onPress={onMoveUp} />
        )}
        <Button
          variant="text"
          isCompact
          icon="trash-can-outline"
          label={t('common.remove')}
          accessibilityLabel={t('vault.nominees.remove', { name: displayName })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: 14, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
