import { useTranslation } from 'react-i18next';

import { CardGroup, type IconName, ListRow } from '../../../components';
import type { en } from '../../../i18n/en';
import type { Tone } from '../../../theme';

export interface Fact {
  key: keyof typeof en.account.facts;
  icon: IconName;
  tone?: Tone;
}

export function FactList({ facts }: { facts: Fact[] }) {
  const { t } = useTranslation();
  return (
    <CardGroup>
      {facts.map(({ key, icon, tone }) => (
        <ListRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`account.facts.${key}.title`)}
          subtitle={t(`account.facts.${key}.message`)}
        />
      ))}
    </CardGroup>
  );
}
