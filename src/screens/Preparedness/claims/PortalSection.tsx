import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { CardGroup, ErrorNotice, Icon, ListRow, Section, Text } from '../../../components';
import { UNCLAIMED_ASSET_PORTALS } from '../../../domain/preparedness/claimGuides';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

export function PortalSection() {
  const { t } = useTranslation();
  const openPortal = useAsyncAction((url: string) => Linking.openURL(url));
  return (
    <Section title={t('claims.portals.title')}>
      <CardGroup>
        {UNCLAIMED_ASSET_PORTALS.map(({ id, url }) => (
          <ListRow
            key={id}
            title={t(`claims.portals.${id}.name`)}
            subtitle={t(`claims.portals.${id}.scope`)}
            trailing={<Icon name="open-in-new" size={18} color="primary" />}
            onPress={() => openPortal.run(url)}
          />
        ))}
      </CardGroup>
      <ErrorNotice message={openPortal.errorMessage} />
      <Text variant="caption" color="onSurfaceVariant">
        {t('claims.portals.limitation')}
      </Text>
    </Section>
  );
}
