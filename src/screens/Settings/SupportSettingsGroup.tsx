import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { CardGroup, ListRow, Section, showToast } from '../../components';
import { useDependencies } from '../../store/appContext';
import { formatEmail } from '../../domain/text';

export function SupportSettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion: version, storeListingUrl, feedbackEmail } = useDependencies().config;
  const feedbackSubject = encodeURIComponent(t('settings.support.feedbackSubject', { version }));

  function openUrl(url: string) {
    Linking.openURL(url).catch(() =>
      showToast(t('settings.support.openFailed'), { tone: 'error' }),
    );
  }

  return (
    <Section title={t('settings.support.title')} icon="information-outline">
      <CardGroup>
        <ListRow
          icon="shield-lock-outline"
          title={t('navigation.pages.Privacy')}
          subtitle={t('settings.support.privacyHint')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {storeListingUrl !== null && (
          <ListRow
            icon="star-outline"
            tone="property"
            title={t('settings.support.rate')}
            onPress={() => openUrl(storeListingUrl)}
          />
        )}
        {feedbackEmail !== null && (
          <ListRow
            icon="email-outline"
            tone="bank"
            title={t('settings.support.feedback')}
            subtitle={formatEmail(feedbackEmail)}
            onPress={() => openUrl(`mailto:${feedbackEmail}?subject=${feedbackSubject}`)}
          />
        )}
        <ListRow
          icon="information-outline"
          tone="neutral"
          title={t('navigation.pages.About')}
          subtitle={t('settings.support.version', { version })}
          onPress={() => navigation.navigate('About')}
        />
      </CardGroup>
    </Section>
  );
}
