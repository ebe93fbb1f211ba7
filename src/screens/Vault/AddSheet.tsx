import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Notice } from '../../components';
import { getInitialSubtype, listCategories } from '../../domain/items/categories';
import { ENTITLEMENT_TEMPLATES } from '../../domain/items/entitlementTemplates';
import type { ItemCategory, ItemKind } from '../../domain/records';
import { usePlanUsage } from '../../store/syncStore';
import { AddDocumentRow } from '../Documents/intake/AddDocumentRow';
import { AddTile, AddTileGrid } from './components/AddTile';
import { GROUP_TONES } from './components/CategoryIcon';
import { KindTabs } from './components/KindTabs';
import { getCategoryName } from './text/categoryText';

/** Liabilities have three tiles, and entitlements have the longest labels. */
const MAX_COLUMN_COUNTS: Record<ItemKind, number> = { asset: 4, liability: 3, entitlement: 3 };

interface AddSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** The kind that the sheet shows when it opens. */
  initialKind?: ItemKind;
}

export function AddSheet({ isVisible, onClose, initialKind = 'asset' }: AddSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canAddAsset, assetLimit } = usePlanUsage();
  const [chosenKind, setChosenKind] = useState<ItemKind | null>(null);
  const pendingActionRef = useRef<(() => void) | null>(null);
  const kind = chosenKind ?? initialKind;

  /** iOS cannot present a screen or a picker while the sheet is closing. */
  function runAfterClose(action: () => void) {
    pendingActionRef.current = action;
    onClose();
  }

  function finishClose() {
    setChosenKind(null);
    pendingActionRef.current?.();
    pendingActionRef.current = null;
  }

  function openEditor(category: ItemCategory, template?: string) {
    runAfterClose(() =>
      kind === 'asset' && !canAddAsset
        ? navigation.navigate('Plan', { limit: 'assets', category, template })
        : navigation.navigate('ItemEditor', { kind, category, template }),
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('vault.add.title')}
      onClose={onClose}
      onDismissed={finishClose}
    >
      <KindTabs value={kind} onChange={setChosenKind} />
      {kind === 'asset' && !canAddAsset && (
        <Notice tone="warning" message={t('vault.add.limitReached', { assetLimit })} />
      )}
      <AddTileGrid>
        {kind === 'entitlement' &&
          ENTITLEMENT_TEMPLATES.map(({ id, icon }) => (
            <AddTile
              key={id}
              label={t(`categories.templates.${id}.title`)}
              icon={icon}
              tone={GROUP_TONES.entitlement}
              maxColumnCount={MAX_COLUMN_COUNTS.entitlement}
              onPress={() => openEditor('other', id)}
            />
          ))}
        {listCategories(kind).map(definition => (
          <AddTile
            key={definition.id}
            label={
              kind === 'entitlement'
                ? t('vault.add.otherBenefit')
                : getCategoryName(t, definition.id)
            }
            icon={definition.icon}
            tone={GROUP_TONES[definition.group]}
            maxColumnCount={MAX_COLUMN_COUNTS[kind]}
            onPress={() => openEditor(definition.category, getInitialSubtype(definition))}
          />
        ))}
      </AddTileGrid>
      <AddDocumentRow runAfterClose={runAfterClose} />
    </BottomSheet>
  );
}
