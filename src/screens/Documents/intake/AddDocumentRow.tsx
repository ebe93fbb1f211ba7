import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CardGroup, ListRow } from '../../../components';
import { useIntakeActions } from '../../../store/documentIntakeStore';

interface AddDocumentRowProps {
  /** Closes the sheet that holds the row, then runs `action`. */
  runAfterClose: (action: () => void) => void;
}

/** The entry for a document in the vault's add sheet. */
export function AddDocumentRow({ runAfterClose }: AddDocumentRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const intake = useIntakeActions({ type: 'vault' });

  function openIntake() {
    navigation.navigate('Tabs', { screen: 'Documents' });
    intake.openSheet();
  }

  return (
    <CardGroup>
      <ListRow
        icon="file-document-plus-outline"
        title={t('documents.add.title')}
        subtitle={t('documents.add.tileHint')}
        onPress={() => runAfterClose(openIntake)}
      />
    </CardGroup>
  );
}
