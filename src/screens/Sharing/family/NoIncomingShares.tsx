import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardGroup, DetailRow, EmptyState, IconButton, showToast, Text } from '../../../components';
import { useDependencies } from '../../../store/appContext';
import { useProfile } from '../../../store/profileStore';
import { formatEmail } from '../../../domain/text';

/** Shows the signed-in address, since an invitation to any other never arrives. */
export function NoIncomingShares() {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();
  const { email } = useProfile();

  function copyAddress() {
    clipboard.copyText(email).then(
      () => showToast(t('sharing.family.addressCopied')),
      () => showToast(t('errors.unknown'), { tone: 'error' }),
    );
  }

  return (
    <View>
      <EmptyState
        illustration="mail"
        title={t('sharing.family.emptyIncomingTitle')}
        message={t('sharing.family.emptyIncomingMessage')}
      />
      <CardGroup>
        <DetailRow
          label={t('sharing.family.yourAddress')}
          value={<Text variant="rowTitle">{formatEmail(email)}</Text>}
          trailing={
            <IconButton
              variant="plain"
              icon="content-copy"
              label={t('sharing.family.copyAddress')}
              onPress={copyAddress}
            />
          }
        />
      </CardGroup>
    </View>
  );
}
