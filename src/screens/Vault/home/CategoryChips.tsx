import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components';
import type { CategoryId } from '../../../domain/items/categories/categoryTypes';
import type { ItemGroup } from '../../../domain/items/itemLists';

interface CategoryChipsProps {
  groups: ItemGroup[];
  selectedId: CategoryId | undefined;
  onSelect: (categoryId: CategoryId | undefined) => void;
}

export function CategoryChips({ groups, selectedId, onSelect }: CategoryChipsProps) {
  const { t } = useTranslation();
  if (groups.length < 2) {
    return null;
  }
  return (
    <ChipRow>
      <Chip
        label={t('vault.home.allCategories')}
        count={groups.reduce((count, { items }) => count + items.length, 0)}
        isSelected={selectedId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {groups.map(({ categoryId, items }) => (
        <Chip
          key={categoryId}
          label={t(`categories.types.${categoryId}.shortName`)}
          count={items.length}
          isSelected={selectedId === categoryId}
          onPress={() => onSelect(categoryId)}
        />
      ))}
    </ChipRow>
  );
}
