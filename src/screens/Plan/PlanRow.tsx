import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { usePlanSummary } from './usePlanSummary';

export function PlanRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = usePlanSummary();
  return (
    <ListRow
      icon="crown-outline"
      tone="warning"
      title={t('plan.title')}
      subtitle={summary?.title}
      onPress={() => navigation.navigate('Plan')}
    />
  );
}
