import { useTranslation } from 'react-i18next';

import type { CategoryId } from '../../../domain/items/categories/categoryTypes';
import type { FieldDefinition } from '../../../domain/items/fields';
import { getFieldLabel } from '../text/categoryText';
import { AmountInput } from './AmountInput';
import { AssetLinkInput } from './AssetLinkInput';
import { ChoiceInput } from './ChoiceInput';
import { DateInput } from './DateInput';
import { PeopleInput } from './PeopleInput';
import { IdentifierInput, MultilineInput, PlainInput } from './TextInputs';
import type { InputName } from './useFormInput';

const TYPES_WITHOUT_KEYBOARD: FieldDefinition['type'][] = ['choice', 'people', 'asset_link'];

/** The name of the first of `fields` that takes typed text. */
export function findFirstInputName(fields: readonly FieldDefinition[]): InputName | undefined {
  const field = fields.find(({ type }) => !TYPES_WITHOUT_KEYBOARD.includes(type));
  return field && `texts.${field.key}`;
}

interface FieldScope {
  categoryId: CategoryId;
  vaultId: string;
}

function FieldInput({
  field,
  nextName,
  categoryId,
  vaultId,
}: FieldScope & { field: FieldDefinition; nextName: InputName | undefined }) {
  const { t } = useTranslation();
  const label = getFieldLabel(t, categoryId, field.key);
  const inputProps = { name: `texts.${field.key}`, label, nextName } as const;
  const hint = t(`categories.fieldHints.${field.key}`, { defaultValue: '' });

  switch (field.type) {
    case 'text':
      return <PlainInput {...inputProps} />;
    case 'phone':
      return <PlainInput {...inputProps} icon="phone-outline" inputMode="tel" />;
    case 'long_text':
      return <MultilineInput {...inputProps} hint={hint} />;
    case 'identifier':
      return <IdentifierInput {...inputProps} format={field.format} />;
    case 'amount':
      return <AmountInput {...inputProps} />;
    case 'date':
      return <DateInput {...inputProps} hint={hint} />;
    case 'choice':
      return <ChoiceInput {...inputProps} options={field.options} />;
    case 'asset_link':
      return <AssetLinkInput {...inputProps} vaultId={vaultId} />;
    case 'people':
      return <PeopleInput field={field} label={label} vaultId={vaultId} />;
  }
}

export function FieldInputs({
  fields,
  ...scope
}: FieldScope & { fields: readonly FieldDefinition[] }) {
  return fields.map((field, index) => (
    <FieldInput
      key={field.key}
      field={field}
      nextName={findFirstInputName(fields.slice(index + 1))}
      {...scope}
    />
  ));
}
