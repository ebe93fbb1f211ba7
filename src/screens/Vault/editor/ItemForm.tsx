import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  ConfirmDialog,
  ErrorNotice,
  Notice,
  Screen,
  showToast,
} from '../../../components';
import { getErrorCode } from '../../../domain/errors';
import { createItemContent } from '../../../domain/items/form/formContent';
import { createItemFormSchema } from '../../../domain/items/form/formValidation';
import type { ItemFormValues } from '../../../domain/items/form/formValues';
import type { ItemDraft } from '../../../domain/items/form/itemDraft';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useToday } from '../../../hooks/useToday';
import type { RootScreenProps } from '../../../navigation/types';
import { useDocumentActions } from '../../../store/documentStore';
import type { DraftStorage } from '../../../store/draftStore';
import { useVaultActions } from '../../../store/vaultStore';
import { ItemFormFields } from './ItemFormFields';

interface ItemFormProps {
  vaultId: string;
  /** Null creates an item. */
  itemId: string | null;
  /** Read once. A sync during the edit changes neither the fields nor the base version. */
  initialDraft: ItemDraft;
  isDraftRestored: boolean;
  draftStorage: DraftStorage<ItemDraft>;
}

export function ItemForm({
  vaultId,
  itemId,
  isDraftRestored,
  draftStorage,
  ...props
}: ItemFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'ItemEditor'>['navigation']>();
  const { saveItem } = useVaultActions();
  const { updateItemDocuments } = useDocumentActions();
  const today = useToday();
  const [initialDraft] = useState(props.initialDraft);
  const form = useForm<ItemFormValues>({
    defaultValues: initialDraft.values,
    resolver: zodResolver(createItemFormSchema(today)),
  });
  const categoryId = useWatch({ control: form.control, name: 'category_id' });
  const guard = useDiscardGuard(form.formState.isDirty || isDraftRestored);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true, isDirty: true },
        callback: ({ values, isDirty }) =>
          void (isDirty || isDraftRestored
            ? draftStorage.writeDraft({ ...initialDraft, values })
            : draftStorage.removeDraft()),
      }),
    [form, draftStorage, initialDraft, isDraftRestored],
  );

  async function saveValues(values: ItemFormValues) {
    const content = createItemContent(values, initialDraft.base_payload, today);
    const savedId = await saveItem({
      vaultId,
      itemId,
      baseVersion: initialDraft.base_version,
      content,
    });
    // The item is saved either way, so a failure here must not offer to save it a second time.
    const [linkResult] = await Promise.allSettled([
      updateItemDocuments(vaultId, savedId, values.document_links),
    ]);
    await draftStorage.closeDraft();
    guard.releaseGuard();
    if (itemId === null) {
      navigation.popTo('Tabs', { screen: 'Vault', params: { kind: content.kind } });
    } else {
      navigation.goBack();
    }
    if (linkResult.status === 'fulfilled') {
      showToast(t('vault.editor.saved', { title: content.payload.title }));
    } else {
      showToast(t('documents.attach.failed'), { tone: 'error' });
    }
  }

  const save = useAsyncAction(() => form.handleSubmit(saveValues)());

  function discardChanges() {
    void draftStorage.closeDraft();
    guard.confirmLeaving();
  }

  const footer = (
    <>
      {getErrorCode(save.error) === 'asset_limit_reached' ? (
        <Notice
          tone="error"
          message={save.errorMessage ?? ''}
          onPress={() => navigation.navigate('Plan', { limit: 'assets' })}
        />
      ) : (
        <ErrorNotice message={save.errorMessage} />
      )}
      <ButtonRow isLastWide>
        <Button variant="tonal" label={t('common.cancel')} onPress={() => navigation.goBack()} />
        <Button
          icon="lock-outline"
          label={t('common.save')}
          isBusy={save.isBusy}
          onPress={save.run}
        />
      </ButtonRow>
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        body="form"
        leading="close"
        title={itemId ? t('vault.editor.editTitle') : t(`categories.types.${categoryId}.newTitle`)}
        footer={footer}
      >
        {isDraftRestored && <Notice tone="primary" message={t('vault.editor.draftRestored')} />}
        <ItemFormFields
          categoryId={categoryId}
          vaultId={vaultId}
          itemId={itemId}
          savedKind={initialDraft.base_kind}
        />
      </Screen>
      <ConfirmDialog
        isVisible={guard.hasPendingAction}
        isDestructive
        icon="pencil-off-outline"
        title={t('common.discardTitle')}
        message={t('vault.editor.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={discardChanges}
        onCancel={guard.cancelLeaving}
      />
    </FormProvider>
  );
}
