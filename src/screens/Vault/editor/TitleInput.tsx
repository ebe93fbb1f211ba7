import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';
import type { ItemFormValues } from '../../../domain/items/form/formValues';
import { suggestTitle } from '../text/categoryText';
import { type InputName, useFormInput } from './useFormInput';

/** Follows the institution and the subtype until the user writes a title of their own. */
export function TitleInput({ nextName, hint }: { nextName?: InputName; hint: string | null }) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<ItemFormValues>();
  const input = useFormInput({ name: 'title', label: t('categories.fields.title'), nextName });
  const [categoryId, institution, subtype] = useWatch({
    control,
    name: ['category_id', 'institution', 'texts.subtype'],
  });
  const suggestion = suggestTitle(t, categoryId, institution, subtype);
  const previousSuggestionRef = useRef(suggestion);

  useEffect(() => {
    const previousSuggestion = previousSuggestionRef.current;
    previousSuggestionRef.current = suggestion;
    if (
      suggestion !== previousSuggestion &&
      ['', previousSuggestion].includes(getValues('title'))
    ) {
      setValue('title', suggestion, { shouldDirty: true, shouldValidate: suggestion !== '' });
    }
  }, [suggestion, getValues, setValue]);

  return <TextField {...input} hint={hint} />;
}
