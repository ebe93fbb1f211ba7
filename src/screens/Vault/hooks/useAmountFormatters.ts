import { formatCompactAmount } from '../../../domain/amountWords';
import { formatAmount } from '../../../domain/money';
import { useLanguage, usePreferences } from '../../../store/preferencesStore';

const HIDDEN_AMOUNT = '₹ ••••';

/** Formatters that obey the "Hide amounts" preference. */
export function useAmountFormatters() {
  const language = useLanguage();
  const isHidden = usePreferences(preferences => preferences.areAmountsHidden);
  return {
    formatExact: (paise: number) => (isHidden ? HIDDEN_AMOUNT : formatAmount(paise)),
    formatCompact: (paise: number) =>
      isHidden ? HIDDEN_AMOUNT : formatCompactAmount(paise, language),
  };
}
