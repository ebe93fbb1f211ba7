import { useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ChoiceCards, ConfirmDialog, PickerField } from '../../../components';
import { CATEGORY_DEFINITIONS } from '../../../domain/items/categories';
import type { CategoryId } from '../../../domain/items/categories/categoryTypes';
import {
  changeCategory,
  listCategoryChangeLosses,
} from '../../../domain/items/form/categoryChange';
import type { ItemFormValues } from '../../../domain/items/form/formValues';
import type { ItemKind } from '../../../domain/records';
import { useAssetLimitGuard } from '../hooks/useAssetLimitGuard';
import { getCategoryName, getOptionLabel } from '../text/categoryText';

interface CategoryInputProps {
  categoryId: CategoryId;
  /** The kind under which the item already counts. Null for a new item. */
  savedKind: ItemKind | null;
}

export function CategoryInput({ categoryId, savedKind }: CategoryInputProps) {
  const { t } = useTranslation();
  const { getValues, reset } = useFormContext<ItemFormValues>();
  const guardAssetLimit = useAssetLimitGuard();
  const [openOverlay, setOpenOverlay] = useState<'sheet' | 'confirmation' | null>(null);
  const [question, setQuestion] = useState({ targetId: categoryId, message: '' });
  const selectedIdRef = useRef<CategoryId | null>(null);
  const label = t('categories.fields.category');

  function applyChange(targetId: CategoryId) {
    setOpenOverlay(null);
    reset(changeCategory(getValues(), targetId), { keepDefaultValues: true });
  }

  function confirmOrApplyChange(targetId: CategoryId) {
    const values = getValues();
    const losses = listCategoryChangeLosses(values, targetId);
    if (losses.length === 0) {
      applyChange(targetId);
      return;
    }
    const replace = {
      subtype: getOptionLabel(t, values.texts.subtype ?? ''),
      names: values.nominees.map(nominee => nominee.name).join(', '),
    };
    const sentences = [...losses, 'rest' as const].map(loss =>
      t(`vault.editor.changeCategory.${loss}`, { replace }),
    );
    setQuestion({ targetId, message: sentences.join(' ') });
    setOpenOverlay('confirmation');
  }

  /** Runs once the sheet is gone, since iOS cannot present a dialog or a screen before then. */
  function startChange() {
    const targetId = selectedIdRef.current;
    selectedIdRef.current = null;
    if (targetId === null || targetId === categoryId) {
      return;
    }
    const { kind } = CATEGORY_DEFINITIONS[targetId];
    if (kind === savedKind) {
      confirmOrApplyChange(targetId);
    } else {
      guardAssetLimit(kind, () => confirmOrApplyChange(targetId));
    }
  }

  return (
    <>
      <PickerField
        label={label}
        icon={CATEGORY_DEFINITIONS[categoryId].icon}
        valueText={getCategoryName(t, categoryId)}
        onPress={() => setOpenOverlay('sheet')}
      />
      <BottomSheet
        isVisible={openOverlay === 'sheet'}
        title={label}
        onClose={() => setOpenOverlay(null)}
        onDismissed={startChange}
      >
        <ChoiceCards
          label={label}
          value={categoryId}
          options={Object.values(CATEGORY_DEFINITIONS).map(({ id, icon }) => ({
            value: id,
            label: getCategoryName(t, id),
            icon,
          }))}
          onChange={targetId => {
            selectedIdRef.current = targetId;
            setOpenOverlay(null);
          }}
        />
      </BottomSheet>
      <ConfirmDialog
        isVisible={openOverlay === 'confirmation'}
        icon="swap-horizontal"
        title={t('vault.editor.changeCategory.title', {
          category: getCategoryName(t, question.targetId),
        })}
        message={question.message}
        confirmLabel={t('vault.editor.changeCategory.confirm')}
        onConfirm={() => applyChange(question.targetId)}
        onCancel={() => setOpenOverlay(null)}
      />
    </>
  );
}
