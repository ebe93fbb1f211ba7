import { type PropsWithChildren, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CardGroup, Icon, ListRow } from '../../../components';
import type { FieldDefinition } from '../../../domain/items/fields';
import type { ItemFormValues } from '../../../domain/items/form/formValues';

/** Opens by itself when one of `fields` has an error. */
export function MoreDetailsSection({
  fields,
  children,
}: PropsWithChildren<{ fields: readonly FieldDefinition[] }>) {
  const { t } = useTranslation();
  const { control } = useFormContext<ItemFormValues>();
  const { errors } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && fields.some(({ key }) => errors.texts?.[key])) {
    setIsExpanded(true);
  }

  return (
    <>
      <CardGroup>
        <ListRow
          icon="text-box-plus-outline"
          title={t('vault.editor.moreDetails')}
          subtitle={t('vault.editor.moreDetailsHint')}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </CardGroup>
      {isExpanded && children}
    </>
  );
}
