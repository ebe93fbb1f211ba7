import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useToday } from '../../../hooks/useToday';
import { useDependencies } from '../../../store/appContext';
import { useLanguage } from '../../../store/preferencesStore';
import type { PageContext } from './pageLayout';

interface PrintButtonProps extends Pick<ComponentProps<typeof Button>, 'label' | 'variant'> {
  /** Names the saved PDF and shows in the print queue, so it holds no vault content. */
  jobName: string;
  renderHtml: (context: PageContext) => string;
}

export function PrintButton({ jobName, renderHtml, ...buttonProps }: PrintButtonProps) {
  const { t } = useTranslation();
  const { printer } = useDependencies();
  const context = { t, language: useLanguage(), today: useToday() };
  const printing = useAsyncAction(async () => printer.printHtml(renderHtml(context), jobName));
  return (
    <>
      <ErrorNotice message={printing.errorMessage && t('preparedness.print.failed')} />
      <Button
        {...buttonProps}
        icon="printer-outline"
        isBusy={printing.isBusy}
        onPress={printing.run}
      />
    </>
  );
}
