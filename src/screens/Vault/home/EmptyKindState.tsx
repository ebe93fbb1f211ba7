import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type IllustrationName } from '../../../components';
import type { ItemKind } from '../../../domain/records';
import { AddSheet } from '../AddSheet';

const ILLUSTRATIONS: Record<ItemKind, IllustrationName> = {
  asset: 'trunk',
  liability: 'liability',
  entitlement: 'gift',
};

export function EmptyKindState({ kind }: { kind: ItemKind }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <EmptyState
        illustration={ILLUSTRATIONS[kind]}
        title={t(`vault.home.empty.${kind}.title`)}
        message={t(`vault.home.empty.${kind}.message`)}
        action={{
          label: t(`vault.home.empty.${kind}.action`),
          icon: 'plus',
          onPress: () => setIsSheetVisible(true),
        }}
      />
      <AddSheet
        initialKind={kind}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
