import { useState } from 'react';

import { BottomSheet } from '../overlays/BottomSheet';
import { ChoiceCards, type ChoiceProps } from './ChoiceCards';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

/** A sheet that closes as soon as one option is chosen. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectValue(selectedValue: Value) {
    onChange(selectedValue);
    sheetProps.onClose();
  }

  return (
    <BottomSheet {...sheetProps}>
      <ChoiceCards
        label={sheetProps.title}
        options={options}
        value={value}
        onChange={selectValue}
      />
    </BottomSheet>
  );
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & ChoiceProps<Value> & { placeholder?: string }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find(option => option.value === value)?.label ?? null}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...{ options, value, onChange }}
        isVisible={isSheetVisible}
        title={fieldProps.label}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
