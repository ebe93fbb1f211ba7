import { useTranslation } from 'react-i18next';

import { IconButton, showToast } from '../../../components';
import { useDependencies } from '../../../store/appContext';
import type { DisplayField } from '../text/displayFields';

export function CopyFieldButton({ label, text }: Pick<DisplayField, 'label' | 'text'>) {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();

  function copyField() {
    clipboard.copyText(text).then(
      () => showToast(t('vault.item.copied', { label })),
      () => showToast(t('vault.item.copyFailed'), { tone: 'error' }),
    );
  }

  return (
    <IconButton
      variant="plain"
      icon="content-copy"
      label={t('vault.item.copy', { label })}
      onPress={copyField}
    />
  );
}
