import { TextField } from '../../../components';
import { formatAmountInWords } from '../../../domain/amountWords';
import { formatAmountInput, parseAmount } from '../../../domain/money';
import { useLanguage } from '../../../store/preferencesStore';
import { type FormInputProps, useFormInput } from './useFormInput';

export function AmountInput(props: FormInputProps) {
  const input = useFormInput(props);
  const language = useLanguage();
  const paise = parseAmount(input.value);

  /** Grouping the digits while the user types would move the cursor. */
  function formatOnBlur() {
    if (paise !== null) {
      input.onChangeText(formatAmountInput(paise));
    }
    input.onBlur();
  }

  return (
    <TextField
      {...input}
      icon="currency-inr"
      inputMode="decimal"
      hint={paise === null ? null : formatAmountInWords(paise, language)}
      onBlur={formatOnBlur}
    />
  );
}
