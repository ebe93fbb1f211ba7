import { useState } from 'react';

import { Avatar, Button, CardGroup, ListRow, Notice, Section } from '../../../components';
import { getCategoryDefinition, VALUATION_KEYS } from '../../../domain/items/categories';
import { listUrgentDeadlines } from '../../../domain/items/deadlines';
import { isNomineeMissing } from '../../../domain/items/nominees';
import { MASKED_AMOUNT } from '../../../domain/money';
import type { ItemContent } from '../../../domain/vaultContent';
import { usePreferences } from '../../../store/preferencesStore';
import { type DisplayContext, listFieldValues } from '../text/displayFields';
import { formatNomineeShare, listNomineeLines } from '../text/nomineeText';
import { FieldValueRow } from './FieldValueRow';
import { ItemHeaderCard } from './ItemHeaderCard';

interface ItemBodyProps {
  item: ItemContent & { is_unsynced?: boolean };
  context: DisplayContext;
}

export function NomineeSection({ item, context: { t, language, today } }: ItemBodyProps) {
  const { nominees, is_successive_nomination } = item.payload;
  if (nominees.length === 0) {
    return (
      isNomineeMissing(item) && <Notice tone="warning" message={t('vault.nominees.missing')} />
    );
  }
  return (
    <Section
      title={t('categories.fields.nominees')}
      detail={
        is_successive_nomination && nominees.length > 1 ? t('vault.nominees.successive') : null
      }
    >
      <CardGroup>
        {nominees.map((nominee, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={nominee.name} />}
            title={nominee.name}
            subtitle={listNomineeLines(t, nominee, language, today).join('\n')}
            value={formatNomineeShare(t, nominee.share_pct, index, is_successive_nomination)}
          />
        ))}
      </CardGroup>
    </Section>
  );
}

/** Everything that an item records, read-only. It needs no vault, so a backup can use it too. */
export function ItemBody({ item, context }: ItemBodyProps) {
  const { headlineKey, mainFields } = getCategoryDefinition(item);
  const [isRevealed, setIsRevealed] = useState(false);
  const isMasked = usePreferences(preferences => preferences.areAmountsHidden) && !isRevealed;
  const values = listFieldValues(item, context).map(value =>
    isMasked && value.field.type === 'amount' ? { ...value, text: MASKED_AMOUNT } : value,
  );
  const deadlines = listUrgentDeadlines(item, context.today);
  const headline = values.find(({ key }) => key === headlineKey);
  const isHeadlineDated = VALUATION_KEYS.some(key => key === headline?.key);
  const valuationDate = values.find(({ key }) => isHeadlineDated && key === 'valuation_date');
  const rowValues = values.filter(value => value !== headline && value !== valuationDate);
  const moreValues = rowValues.filter(({ field }) => !mainFields.includes(field));

  const renderRow = (value: (typeof values)[number]) => (
    <FieldValueRow
      key={value.key}
      value={value}
      deadline={deadlines.find(({ key }) => key === value.key)}
    />
  );

  return (
    <>
      <ItemHeaderCard item={item} headline={headline} valuationDate={valuationDate} />
      {isMasked && values.some(({ field }) => field.type === 'amount') && (
        <Button
          variant="tonal"
          icon="eye-outline"
          label={context.t('vault.item.revealAmounts')}
          onPress={() => setIsRevealed(true)}
        />
      )}
      <CardGroup>
        {rowValues.filter(({ field }) => mainFields.includes(field)).map(renderRow)}
      </CardGroup>
      <NomineeSection item={item} context={context} />
      {moreValues.length > 0 && (
        <Section title={context.t('vault.editor.moreDetails')}>
          <CardGroup>{moreValues.map(renderRow)}</CardGroup>
        </Section>
      )}
    </>
  );
}
