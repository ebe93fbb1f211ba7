import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { getCategoryDefinition } from '../../../domain/items/categories';
import { useVaultItems } from '../../../store/vaultStore';
import { type FormInputProps, useFormInput } from './useFormInput';

export function AssetLinkInput({ vaultId, ...props }: FormInputProps & { vaultId: string }) {
  const { t } = useTranslation();
  const { value, onChangeText } = useFormInput(props);
  const assetOptions = (useVaultItems(vaultId)?.items ?? [])
    .filter(item => item.kind === 'asset')
    .map(asset => ({
      value: asset.id,
      label: asset.payload.title,
      description: asset.payload.institution,
      icon: getCategoryDefinition(asset).icon,
    }));
  // The asset may be deleted, or not shared with a trusted editor, who must not drop the link.
  const isUnavailable = value !== '' && !assetOptions.some(option => option.value === value);

  return (
    <SelectField
      label={props.label}
      value={value}
      onChange={onChangeText}
      options={[
        { value: '', label: t('vault.editor.noAsset') },
        ...(isUnavailable ? [{ value, label: t('vault.item.unavailableAsset') }] : []),
        ...assetOptions,
      ]}
    />
  );
}
