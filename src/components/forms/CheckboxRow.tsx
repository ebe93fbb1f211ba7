import { Icon } from '../basic/Icon';
import { Touchable } from '../basic/Touchable';
import { RowContent, type RowContentProps } from '../lists/RowContent';

interface CheckboxRowProps extends RowContentProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...contentProps }: CheckboxRowProps) {
  return (
    <Touchable
      role="checkbox"
      feedback="highlight"
      aria-checked={isChecked}
      disabled={contentProps.isDisabled}
      onPress={() => onChange(!isChecked)}
    >
      <RowContent
        {...contentProps}
        accessory={
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isChecked ? 'primary' : 'outline'}
            size={26}
          />
        }
      />
    </Touchable>
  );
}
