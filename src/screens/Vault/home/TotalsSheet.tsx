import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  BottomSheet,
  CardGroup,
  type IconName,
  ListRow,
  Section,
} from '../../../components';
import type { CategoryGroup } from '../../../domain/items/categories/categoryTypes';
import { getPersonName } from '../../../domain/items/people';
import type { Total, VaultTotals } from '../../../domain/items/totals';
import { useAppTheme } from '../../../theme';
import { GROUP_TONES } from '../components/CategoryIcon';
import { useAmountFormatters } from '../hooks/useAmountFormatters';
import { formatPercent } from './AllocationBar';

const GROUP_ICONS: Partial<Record<CategoryGroup, IconName>> = {
  bank: 'bank-outline',
  investment: 'chart-line',
  insurance: 'shield-account-outline',
  property: 'home-city-outline',
  retirement: 'sprout-outline',
};

interface TotalsSheetProps {
  isVisible: boolean;
  onClose: () => void;
  totals: VaultTotals;
  ownerName: string;
}

export function TotalsSheet({ totals, ownerName, ...sheetProps }: TotalsSheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatExact } = useAmountFormatters();
  const getRowProps = ({ paise, missingCount }: Total) => ({
    value: formatExact(paise),
    subtitle: missingCount > 0 ? t('vault.totals.missing', { count: missingCount }) : null,
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={t('vault.totals.breakdown')}
      subtitle={t('vault.totals.explanation')}
    >
      <CardGroup>
        <ListRow title={t('vault.totals.estimatedValue')} {...getRowProps(totals.estimatedValue)} />
        <ListRow title={t('vault.totals.owed')} {...getRowProps(totals.debt)} />
        <View style={{ backgroundColor: colors.primaryContainer }}>
          <ListRow title={t('vault.totals.netWorth')} value={formatExact(totals.netWorthPaise)} />
        </View>
      </CardGroup>
      {totals.allocation.length > 0 && (
        <Section title={t('vault.totals.allocation')}>
          <CardGroup>
            {totals.allocation.map(({ group, paise }) => (
              <ListRow
                key={group}
                icon={GROUP_ICONS[group] ?? 'shape-outline'}
                tone={GROUP_TONES[group]}
                title={t(`categories.groups.${group}`)}
                subtitle={formatPercent(paise, totals.estimatedValue.paise)}
                value={formatExact(paise)}
              />
            ))}
          </CardGroup>
        </Section>
      )}
      {totals.lifeCovers.length > 0 && (
        <Section title={t('vault.totals.lifeCoverByPerson')}>
          <CardGroup>
            {totals.lifeCovers.map(cover => {
              const name = getPersonName(cover.person, ownerName);
              return (
                <ListRow
                  key={name}
                  leading={<Avatar name={name} />}
                  title={name}
                  {...getRowProps(cover)}
                />
              );
            })}
          </CardGroup>
        </Section>
      )}
    </BottomSheet>
  );
}
