import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ButtonRow,
  Chip,
  ConfirmDialog,
  ErrorNotice,
  showToast,
  TextField,
} from '../../../components';
import {
  type DocumentMetadata,
  documentMetadataSchema,
  getMetadataChanges,
  MAX_FILE_NAME_LENGTH,
  MAX_ORIGINAL_LOCATION_LENGTH,
} from '../../../domain/documents/documentPatch';
import { DOCUMENT_LABELS, type VaultDocument } from '../../../domain/vaultContent';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDocumentActions } from '../../../store/documentStore';
import { ChipField } from '../../Vault/editor/ChipField';
import { LABEL_APPEARANCES } from '../components/documentAppearance';

interface EditDocumentSheetProps {
  document: VaultDocument;
  /** The sheet is open from mounting until this call, so each opening starts a new form. */
  onDismissed: () => void;
}

export function EditDocumentSheet({ document, onDismissed }: EditDocumentSheetProps) {
  const { t } = useTranslation();
  const { updateDocument } = useDocumentActions();
  const { file_name, label, original_location } = document.payload;
  const [initialValues] = useState<DocumentMetadata>({ file_name, label, original_location });
  const [isVisible, setIsVisible] = useState(true);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(documentMetadataSchema),
  });
  const { isDirty } = formState;

  const save = useAsyncAction(
    handleSubmit(async values => {
      await updateDocument(document.id, { metadata: getMetadataChanges(initialValues, values) });
      setIsVisible(false);
      showToast(t('documents.edit.saved', { name: values.file_name }));
    }),
  );
  const requestClose = () => (isDirty ? setIsConfirmingDiscard(true) : setIsVisible(false));

  function getErrorText(errorType: string | undefined, maxLength: number) {
    return errorType === 'too_small'
      ? t('documents.validation.fileNameRequired')
      : errorType && t('documents.validation.tooLong', { maxLength });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('documents.edit.title')}
      onClose={requestClose}
      onDismissed={onDismissed}
      footer={
        <>
          <ErrorNotice message={save.errorMessage} />
          <ButtonRow isLastWide>
            <Button variant="tonal" label={t('common.cancel')} onPress={requestClose} />
            <Button
              icon="lock-outline"
              label={t('common.save')}
              isBusy={save.isBusy}
              onPress={() => save.run()}
            />
          </ButtonRow>
        </>
      }
    >
      <Controller
        control={control}
        name="file_name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('documents.edit.name')}
            value={field.value}
            onChangeText={field.onChange}
            error={getErrorText(fieldState.error?.type, MAX_FILE_NAME_LENGTH)}
          />
        )}
      />
      <Controller
        control={control}
        name="label"
        render={({ field }) => (
          <ChipField label={t('documents.detail.label')}>
            {DOCUMENT_LABELS.map(option => (
              <Chip
                key={option}
                icon={LABEL_APPEARANCES[option].icon}
                label={t(`documents.labels.${option}`)}
                isSelected={field.value === option}
                onPress={() => field.onChange(field.value === option ? null : option)}
              />
            ))}
          </ChipField>
        )}
      />
      <Controller
        control={control}
        name="original_location"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            icon="map-marker-outline"
            label={t('documents.detail.location')}
            hint={t('documents.edit.locationHint')}
            value={field.value}
            onChangeText={field.onChange}
            error={getErrorText(fieldState.error?.type, MAX_ORIGINAL_LOCATION_LENGTH)}
          />
        )}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirmingDiscard}
        title={t('common.discardTitle')}
        message={t('documents.edit.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={onDismissed}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheet>
  );
}
