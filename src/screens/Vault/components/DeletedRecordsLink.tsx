import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';

export function DeletedRecordsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      isCompact
      icon="delete-clock-outline"
      label={t('vault.deleted.title')}
      onPress={() => navigation.navigate('DeletedRecords')}
    />
  );
}
