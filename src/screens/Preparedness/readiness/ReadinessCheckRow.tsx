import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar, IconButton, IconTile, ListRow, showToast } from '../../../components';
import { formatCalendarDate } from '../../../domain/calendarDate';
import { getCategoryDefinition } from '../../../domain/items/categories';
import { getPersonName } from '../../../domain/items/people';
import type { ReadinessCheck } from '../../../domain/preparedness/readinessChecks';
import { useOwnVaultId } from '../../../store/vaultStore';
import { spacing } from '../../../theme';
import { CategoryIcon } from '../../Vault/components/CategoryIcon';
import { DeadlineTag } from '../../Vault/components/DeadlineTag';
import { useDisplayContext } from '../../Vault/hooks/useDisplayContext';
import { getFieldLabel } from '../../Vault/text/categoryText';
import type { DisplayContext } from '../../Vault/text/displayFields';
import { usePrivateFlag } from '../usePrivateFlag';

function describeItemCheck(
  check: Extract<ReadinessCheck, { item: unknown }>,
  { t, language }: DisplayContext,
): string {
  switch (check.type) {
    case 'deadline': {
      const label = getFieldLabel(t, getCategoryDefinition(check.item).id, check.deadline.key);
      return `${label}: ${formatCalendarDate(check.deadline.date, language)}`;
    }
    case 'missing_nominee':
      return t('preparedness.readiness.missingNominee', {
        institution: check.item.payload.institution,
      });
    case 'missing_guardian':
      return t('preparedness.readiness.missingGuardian', { name: check.nomineeName });
    case 'stale_value':
      return t('preparedness.readiness.staleValue', {
        date: formatCalendarDate(check.valuationDate, language),
      });
    case 'unshared_item':
      return t('preparedness.readiness.unsharedItem');
  }
}

/** What the row shows, and the screen on which the check is fixed. */
function useCheckRowProps(check: ReadinessCheck, context: DisplayContext) {
  const navigation = useNavigation();
  const { t, ownerName } = context;
  switch (check.type) {
    case 'incomplete_share':
      return {
        title: check.share.personName,
        subtitle: t(`preparedness.readiness.share.${check.status}`),
        leading: <Avatar name={check.status === 'pending' ? null : check.share.personName} />,
        onPress: () => navigation.navigate('ShareDetail', { shareId: check.share.id }),
      };
    case 'no_trusted_person':
      return {
        title: t('preparedness.readiness.noTrustedPersonTitle'),
        subtitle: t('preparedness.readiness.noTrustedPerson'),
        leading: <IconTile icon="account-plus-outline" />,
        onPress: () => navigation.navigate('ShareEditor'),
      };
    case 'suggested_benefit': {
      const benefit = { kind: 'entitlement', category: 'other' } as const;
      return {
        title: t(`categories.templates.${check.templateId}.title`),
        subtitle: t('preparedness.readiness.suggestedBenefit', {
          name: getPersonName(check.member, ownerName),
        }),
        leading: <CategoryIcon item={{ ...benefit, payload: { subtype: check.templateId } }} />,
        onPress: () =>
          navigation.navigate('ItemEditor', {
            ...benefit,
            template: check.templateId,
            holderItemId: check.epfItemId,
          }),
      };
    }
    default: {
      const { id: itemId, vault_id: vaultId, payload } = check.item;
      return {
        title: payload.title,
        subtitle: describeItemCheck(check, context),
        leading: <CategoryIcon item={check.item} />,
        tags: check.type === 'deadline' && <DeadlineTag deadline={check.deadline} />,
        onPress: () =>
          check.type === 'unshared_item'
            ? navigation.navigate('ShareEditor', { itemId })
            : navigation.navigate('ItemEditor', { vaultId, itemId }),
      };
    }
  }
}

export function ReadinessCheckRow({ check }: { check: ReadinessCheck }) {
  const context = useDisplayContext(useOwnVaultId());
  const rowProps = useCheckRowProps(check, context);
  const { isSet: isDismissed, setFlag } = usePrivateFlag('dismissed_readiness_checks', check.id);
  const { t } = context;
  const { title } = rowProps;

  function showUndoToast() {
    showToast(t('preparedness.readiness.dismissedToast', { title }), {
      action: { label: t('preparedness.readiness.undo'), onPress: () => setFlag(false) },
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.fix}>
        <ListRow {...rowProps} hasChevron={false} />
      </View>
      <IconButton
        variant="plain"
        icon={isDismissed ? 'undo-variant' : 'close'}
        label={t(`preparedness.readiness.${isDismissed ? 'restore' : 'dismiss'}`, { title })}
        onPress={() => (isDismissed ? setFlag(false) : setFlag(true, showUndoToast))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  fix: { flex: 1 },
});
