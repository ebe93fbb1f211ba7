import { useTranslation } from 'react-i18next';
import { type FieldPathByValue, useController, useFormContext } from 'react-hook-form';

import type { FormErrorCode } from '../../../domain/items/form/formValidation';
import type { ItemFormValues } from '../../../domain/items/form/formValues';

export type InputName = FieldPathByValue<ItemFormValues, string>;

export interface FormInputProps {
  name: InputName;
  label: string;
  /** The input that the keyboard's Next key moves to. Without it, the key closes the keyboard. */
  nextName?: InputName;
}

/** The props that bind a `TextField` to one text value of the item form. */
export function useFormInput({ name, label, nextName }: FormInputProps) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ItemFormValues>();
  const { field, fieldState } = useController({ control, name });
  const errorCode = fieldState.error?.message as FormErrorCode | undefined;

  return {
    label,
    ref: field.ref,
    value: field.value,
    error: errorCode && t(`vault.errors.${errorCode}`),
    onChangeText: (text: string) => field.onChange(text),
    onBlur: field.onBlur,
    enterKeyHint: nextName ? 'next' : 'done',
    submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: () => nextName && setFocus(nextName),
  } as const;
}
