import { formatCompactAmount } from '../../../domain/amountWords';
import { formatAmount, MASKED_AMOUNT } from '../../../domain/money';
import { useLanguage, usePreferences } from '../../../store/preferencesStore';

/** Formatters that obey the "Hide amounts" preference. */
export function useAmountFormatters() {
  const language = useLanguage();
  const isHidden = usePreferences(preferences => preferences.areAmountsHidden);
  return {
    formatExact: (paise: number) => (isHidden ? MASKED_AMOUNT : formatAmount(paise)),
    formatCompact: (paise: number) =>
      isHidden ? MASKED_AMOUNT : formatCompactAmount(paise, language),
  };
}
