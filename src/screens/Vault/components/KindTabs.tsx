import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components';
import { ITEM_KINDS, type ItemKind } from '../../../domain/records';

export function KindTabs(props: { value: ItemKind; onChange: (kind: ItemKind) => void }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t('vault.home.kindTabs')}
      options={ITEM_KINDS.map(value => ({ value, label: t(`categories.kinds.${value}`) }))}
    />
  );
}
