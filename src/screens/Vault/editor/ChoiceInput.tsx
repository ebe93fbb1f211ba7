import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components';
import { getOptionLabel } from '../text/categoryText';
import { ChipField } from './ChipField';
import { type FormInputProps, useFormInput } from './useFormInput';

/** Pressing the selected option clears it. */
export function ChoiceInput({
  options,
  ...props
}: FormInputProps & { options: readonly string[] }) {
  const { t } = useTranslation();
  const { value, onChangeText } = useFormInput(props);
  const isKnownOption = value === '' || options.includes(value);

  return (
    <ChipField label={props.label}>
      {(isKnownOption ? options : [...options, value]).map(option => (
        <Chip
          key={option}
          label={getOptionLabel(t, option)}
          isSelected={option === value}
          onPress={() => onChangeText(option === value ? '' : option)}
        />
      ))}
    </ChipField>
  );
}
