import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, type IconName, InlineIcon, ListRow, Tag, Text } from '../../../components';
import { getCategoryDefinition } from '../../../domain/items/categories';
import type { ItemPayload } from '../../../domain/items/itemPayload';
import { isNomineeMissing } from '../../../domain/items/nominees';
import { getPersonName } from '../../../domain/items/people';
import { getHeadlineAmount } from '../../../domain/items/totals';
import { joinParts } from '../../../domain/text';
import type { VaultItem } from '../../../domain/vaultContent';
import { type AppTheme, spacing, useThemedStyles } from '../../../theme';
import { CategoryIcon } from '../../Vault/components/CategoryIcon';
import { useAmountFormatters } from '../../Vault/hooks/useAmountFormatters';
import { getCategoryName } from '../../Vault/text/categoryText';
import { getGuideTitle } from '../claims/claimText';
import { listNomineeShares } from './summaryText';

/** Beyond this count, the names would make the footer taller than the screen. */
const MAX_LISTED_NOMINEE_COUNT = 3;
/** The guide button wraps below the footer's text when it would leave less width than this. */
const MIN_FOOTER_TEXT_WIDTH = 140;

function describeNominees(t: TFunction, payload: ItemPayload): string {
  const count = payload.nominees.length;
  return count > MAX_LISTED_NOMINEE_COUNT
    ? t('preparedness.summary.nomineeCount', { nomineeCount: count })
    : t('preparedness.summary.nominees', {
        count,
        shares: listNomineeShares(t, payload).join('\n'),
      });
}

function listFooterLines(t: TFunction, { payload }: VaultItem, ownerName: string) {
  const { nominees, holders = [], original_location, branch, contact_name } = payload;
  const names = holders.map(holder => getPersonName(holder, ownerName)).join(', ');
  const isHeldByOthers = holders.some(({ name }) => name !== null);
  const lines: { icon: IconName; text: string | undefined | false }[] = [
    { icon: 'account-outline', text: nominees.length > 0 && describeNominees(t, payload) },
    {
      icon: 'account-multiple-outline',
      text: isHeldByOthers && t('preparedness.summary.heldBy', { names }),
    },
    { icon: 'map-marker-outline', text: original_location ?? branch },
    { icon: 'phone-outline', text: contact_name },
  ];
  return lines.filter(({ text }) => text);
}

export function SummaryItemRow({ item, ownerName }: { item: VaultItem; ownerName: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCompact } = useAmountFormatters();
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const { title, emi_inr } = item.payload;
  const params = { vaultId: item.vault_id, itemId: item.id };
  const paise = getHeadlineAmount(item);
  const guideTitle = getGuideTitle(t, item);
  const subtitle = joinParts([
    getCategoryName(t, getCategoryDefinition(item).id),
    emi_inr !== undefined && `${t('categories.fields.emi_inr')} ${formatCompact(emi_inr)}`,
  ]);

  return (
    <>
      <ListRow
        leading={<CategoryIcon item={item} />}
        title={title}
        subtitle={subtitle}
        value={paise === undefined ? null : formatCompact(paise)}
        trailing={
          isNomineeMissing(item) && <Tag tone="warning" label={t('vault.item.noNominee')} />
        }
        onPress={() => navigation.navigate('ItemDetail', params)}
      />
      <View style={styles.footer}>
        <View style={[styles.lines, { flexBasis: MIN_FOOTER_TEXT_WIDTH * fontScale }]}>
          {listFooterLines(t, item, ownerName).map(({ icon, text }) => (
            <View key={icon} style={styles.line}>
              <InlineIcon name={icon} size={18} textVariant="caption" color="onSurfaceVariant" />
              <Text variant="caption" color="onSurfaceVariant" style={styles.lineText}>
                {text}
              </Text>
            </View>
          ))}
        </View>
        <Button
          variant="text"
          isCompact
          label={guideTitle}
          accessibilityLabel={`${guideTitle}: ${title}`}
          onPress={() => navigation.navigate('ClaimGuide', params)}
          style={styles.guideButton}
        />
      </View>
    </>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingHorizontal: 14,
      borderTopWidth: 1,
      borderColor: colors.outlineVariant,
    },
    lines: {
      flexGrow: 1,
      flexShrink: 1,
      gap: spacing.xs,
      paddingVertical: spacing.sm,
    },
    line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    lineText: { flex: 1 },
    // Cancels the button's padding, so that its label aligns with the amount above.
    guideButton: { marginRight: -spacing.md },
  });
