import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Text, Touchable } from '../../../../components';
import type { ItemFormValues } from '../../../../domain/items/form/formValues';
import { joinParts } from '../../../../domain/text';
import { MIN_TOUCH_SIZE, spacing } from '../../../../theme';
import { formatNomineeShare } from '../../text/nomineeText';
import { type NomineeActions, NomineeDetails } from './NomineeDetails';
import { ShareInput } from './ShareInput';

/** At normal text size. With less width beside the share, the share wraps below the name. */
const MIN_NAME_WIDTH = 130;

interface NomineeRowProps extends NomineeActions {
  index: number;
  isSuccessive: boolean;
  isShareInvalid: boolean;
}

export function NomineeRow({ index, isSuccessive, isShareInvalid, ...actions }: NomineeRowProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { control, getValues } = useFormContext<ItemFormValues>();
  const path = `nominees.${index}` as const;
  const [name, relation] = useWatch({ control, name: [`${path}.name`, `${path}.relation`] });
  const { errors, submitCount } = useFormState({ control });
  const rowErrors = errors.nominees?.[index];
  // Pressing Save collapses a valid row, which brings the shares and their error into view together.
  const [expandedAtSubmitCount, setExpandedAtSubmitCount] = useState(() =>
    getValues(`${path}.relation`) === '' ? submitCount : null,
  );
  const isExpanded = expandedAtSubmitCount === submitCount;
  if ((rowErrors?.name ?? rowErrors?.date_of_birth) && !isExpanded) {
    setExpandedAtSubmitCount(submitCount);
  }
  const numberedLabel = t('vault.nominees.numbered', { number: index + 1 });
  const displayName = name?.trim() || numberedLabel;

  return (
    <View role="group" aria-label={numberedLabel}>
      <View style={styles.summary}>
        <Touchable
          aria-label={joinParts([t('vault.nominees.editDetails', { name: displayName }), relation])}
          aria-expanded={isExpanded}
          onPress={() => setExpandedAtSubmitCount(isExpanded ? null : submitCount)}
          style={[styles.toggle, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
        >
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
          <View style={styles.text}>
            <Text variant="rowTitle">{displayName}</Text>
            {relation && !isExpanded ? (
              <Text variant="caption" color="onSurfaceVariant">
                {relation}
              </Text>
            ) : null}
          </View>
        </Touchable>
        {isSuccessive ? (
          <Text variant="label">{formatNomineeShare(t, 100, index, true)}</Text>
        ) : (
          <ShareInput
            name={`${path}.share`}
            label={t('vault.nominees.share', { name: displayName })}
            isInvalid={isShareInvalid}
          />
        )}
      </View>
      {isExpanded && <NomineeDetails index={index} displayName={displayName} {...actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  toggle: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flex: 1 },
});
