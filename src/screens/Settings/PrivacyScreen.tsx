import { useTranslation } from 'react-i18next';

import { CardGroup, EmptyState, ListRow, Notice, Screen, Section } from '../../components';

const SECTIONS = [
  {
    name: 'hidden',
    icon: 'eye-off-outline',
    tone: 'success',
    rows: [
      { key: 'hidden.records', icon: 'bank-outline' },
      { key: 'hidden.documents', icon: 'file-document-outline' },
      { key: 'hidden.secrets', icon: 'key-outline' },
    ],
  },
  {
    name: 'visible',
    icon: 'eye-outline',
    tone: 'info',
    rows: [
      { key: 'visible.identity', icon: 'account-outline' },
      { key: 'visible.metadata', icon: 'shape-outline' },
      { key: 'visible.shares', icon: 'account-multiple-outline' },
    ],
  },
  {
    name: 'trust',
    icon: 'handshake-outline',
    tone: 'warning',
    rows: [
      { key: 'trust.rules', icon: 'timer-sand' },
      { key: 'trust.keys', icon: 'shield-account-outline' },
      { key: 'trust.copies', icon: 'cloud-check-outline' },
      { key: 'trust.web', icon: 'web' },
    ],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      <EmptyState
        illustration="shield"
        title={t('settings.privacy.headline')}
        message={t('settings.privacy.summary')}
      />
      {SECTIONS.map(({ name, icon, tone, rows }) => (
        <Section key={name} title={t(`settings.privacy.${name}.title`)} icon={icon}>
          <CardGroup>
            {rows.map(row => (
              <ListRow
                key={row.key}
                icon={row.icon}
                tone={tone}
                title={t(`settings.privacy.${row.key}.title`)}
                subtitle={t(`settings.privacy.${row.key}.detail`)}
              />
            ))}
          </CardGroup>
        </Section>
      ))}
      <Notice tone="primary" message={t('settings.privacy.noTracking')} />
    </Screen>
  );
}
