import { useTranslation } from 'react-i18next';

import { Avatar, BottomSheet, CardGroup, ListRow, Section } from '../../../components';
import { getPersonName } from '../../../domain/items/people';
import type { Total, VaultTotals } from '../../../domain/items/totals';
import { useAmountFormatters } from '../hooks/useAmountFormatters';
import { formatPercent } from './AllocationBar';

interface TotalsSheetProps {
  isVisible: boolean;
  onClose: () => void;
  totals: VaultTotals;
  ownerName: string;
}

export function TotalsSheet({ totals, ownerName, ...sheetProps }: TotalsSheetProps) {
  const { t } = useTranslation();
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
        <ListRow title={t('vault.totals.netWorth')} value={formatExact(totals.netWorthPaise)} />
      </CardGroup>
      {totals.allocation.length > 0 && (
        <Section title={t('vault.totals.allocation')}>
          <CardGroup>
            {totals.allocation.map(({ group, paise }) => (
              <ListRow
                key={group}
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
