import { useMemo } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../../components';
import { CATEGORY_DEFINITIONS } from '../../../domain/items/categories';
import type { CategoryId } from '../../../domain/items/categories/categoryTypes';
import { type ItemFormValues, listCarriedFields } from '../../../domain/items/form/formValues';
import type { ItemKind } from '../../../domain/records';
import { useOwnVaultId } from '../../../store/vaultStore';
import { DocumentAttachmentField } from '../../Documents/links/DocumentAttachmentField';
import { CategoryInput } from './CategoryInput';
import { FieldInputs, findFirstInputName } from './FieldInputs';
import { InstitutionInput } from './InstitutionInput';
import { MoreDetailsSection } from './MoreDetailsSection';
import { NomineesSection } from './nominees/NomineesSection';
import { TitleInput } from './TitleInput';

interface ItemFormFieldsProps {
  categoryId: CategoryId;
  vaultId: string;
  /** Both are null for a new item. */
  itemId: string | null;
  savedKind: ItemKind | null;
}

export function ItemFormFields({ categoryId, vaultId, itemId, savedKind }: ItemFormFieldsProps) {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<ItemFormValues>();
  const isOwner = useOwnVaultId() === vaultId;
  const definition = CATEGORY_DEFINITIONS[categoryId];
  const scope = { categoryId, vaultId };
  // Listed once per category, so that a field does not vanish while the user is clearing it.
  const carriedFields = useMemo(
    () => listCarriedFields({ ...getValues(), category_id: categoryId }),
    [getValues, categoryId],
  );

  return (
    <>
      <InstitutionInput
        definition={definition}
        autoFocus={itemId === null && !getValues('title')}
      />
      <TitleInput
        nextName={findFirstInputName(definition.mainFields)}
        hint={itemId === null ? t('vault.editor.optionalHint') : null}
      />
      <FieldInputs fields={definition.mainFields} {...scope} />
      {definition.nomination && <NomineesSection rule={definition.nomination} vaultId={vaultId} />}
      {isOwner && (
        <Controller
          control={control}
          name="document_links"
          render={({ field }) => (
            <DocumentAttachmentField
              itemId={itemId}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {carriedFields.length > 0 && <SectionHeader title={t('vault.editor.carriedFields')} />}
      <FieldInputs fields={carriedFields} {...scope} />
      <MoreDetailsSection fields={definition.moreFields}>
        <FieldInputs fields={definition.moreFields} {...scope} />
        {isOwner && <CategoryInput categoryId={categoryId} savedKind={savedKind} />}
      </MoreDetailsSection>
    </>
  );
}
