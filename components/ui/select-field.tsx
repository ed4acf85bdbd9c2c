import { useState } from 'react';

import { RadioList, type SingleChoiceProps } from './choice';
import { PickerField, type PickerOptions } from './picker-field';
import { Sheet } from './sheet';

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...pickerProps
}: SingleChoiceProps<Value> & PickerOptions) {
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        {...pickerProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={pickerProps.label} onClose={() => setIsOpen(false)}>
        <RadioList
          label={pickerProps.label}
          isLabelHidden
          options={options}
          value={value}
          onChange={handleChange}
        />
      </Sheet>
    </>
  );
}
