import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button } from '../components';

interface DatePickerSheetProps extends PropsWithChildren {
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Holds the date control on iOS and in a browser, neither of which has a dialog of its own. */
export function DatePickerSheet({ onConfirm, onDismiss, children }: DatePickerSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible
      title={t('platform.datePicker.title')}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={onConfirm} />}
    >
      {children}
    </BottomSheet>
  );
}
