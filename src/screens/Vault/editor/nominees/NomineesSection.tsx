import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardGroup, FieldError, Notice, Section, SwitchRow, Text } from '../../../../components';
import type { NominationRule } from '../../../../domain/items/categories/categoryTypes';
import { validateShares } from '../../../../domain/items/form/formValidation';
import {
  createNomineeFormValues,
  isSuccessiveNomination,
  type ItemFormValues,
} from '../../../../domain/items/form/formValues';
import type { Nominee } from '../../../../domain/items/itemPayload';
import {
  appendShare,
  convertToPercent,
  removeShare,
  splitEqually,
  sumShares,
} from '../../../../domain/items/nominees';
import { MAX_NOMINEES_PER_ITEM } from '../../../../domain/limits';
import { useLanguage } from '../../../../store/preferencesStore';
import { spacing } from '../../../../theme';
import { NomineeRow } from './NomineeRow';
import { NomineeSuggestions } from './NomineeSuggestions';

export function NomineesSection({ rule, vaultId }: { rule: NominationRule; vaultId: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, setValue } = useFormContext<ItemFormValues>();
  const { fields, append, remove, move } = useFieldArray({ control, name: 'nominees' });
  const { isSubmitted } = useFormState({ control });
  const [nominees, category_id, is_successive_nomination] = useWatch({
    control,
    name: ['nominees', 'category_id', 'is_successive_nomination'],
  });

  const isSuccessive = isSuccessiveNomination({ category_id, is_successive_nomination });
  const shares = nominees.map(nominee => nominee.share);
  const errorCode = isSubmitted && !isSuccessive ? validateShares(shares) : null;
  const total = convertToPercent(sumShares(shares));

  function setShares(newShares: string[]) {
    newShares.forEach((share, index) =>
      setValue(`nominees.${index}.share`, share, { shouldDirty: true }),
    );
  }

  function addNominee(nominee: Nominee | null) {
    append(createNomineeFormValues(nominee, language), {
      shouldFocus: nominee === null,
      focusName: `nominees.${fields.length}.name`,
    });
    setShares(appendShare(shares));
  }

  function removeNominee(index: number) {
    remove(index);
    setShares(removeShare(shares, index));
  }

  const splitAction = {
    label: t('vault.nominees.splitEqually'),
    onPress: () => setShares(splitEqually(fields.length)),
  };

  return (
    <Section
      title={t('categories.fields.nominees')}
      action={fields.length > 1 && !isSuccessive ? splitAction : undefined}
    >
      {fields.length === 0 ? (
        <Text variant="caption" color="onSurfaceVariant" style={styles.hint}>
          {t('vault.nominees.emptyHint')}
        </Text>
      ) : (
        <CardGroup>
          {fields.map(({ id }, index) => (
            <NomineeRow
              key={id}
              index={index}
              isSuccessive={isSuccessive}
              isShareInvalid={errorCode !== null}
              onRemove={() => removeNominee(index)}
              onMoveUp={isSuccessive && index > 0 ? () => move(index, index - 1) : undefined}
            />
          ))}
        </CardGroup>
      )}
      <FieldError message={errorCode && t(`vault.errors.${errorCode}`, { total })} />
      {rule.maxCount !== null && fields.length > rule.maxCount && (
        <Notice
          tone="warning"
          message={t('vault.nominees.overMaximum', { count: rule.maxCount })}
        />
      )}
      {fields.length < MAX_NOMINEES_PER_ITEM ? (
        <NomineeSuggestions
          vaultId={vaultId}
          excludedNames={nominees.map(nominee => nominee.name)}
          onAdd={addNominee}
        />
      ) : (
        <Notice message={t('vault.nominees.limitReached', { maxCount: MAX_NOMINEES_PER_ITEM })} />
      )}
      {rule.mode === 'choice' && fields.length > 1 && (
        <CardGroup>
          <SwitchRow
            title={t('vault.nominees.successive')}
            subtitle={t('vault.nominees.successiveHint')}
            value={isSuccessive}
            onChange={value => setValue('is_successive_nomination', value, { shouldDirty: true })}
          />
        </CardGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
});
