import { type ReactNode, useState } from 'react';
import { Dialog } from '../common/Dialog';
import { LinkRow } from '../common/LinkRow';
import type { SingleChoiceProps } from '../common/option';
import { RadioList } from '../common/RadioList';

interface ChoiceRowProps<Value> extends SingleChoiceProps<Value> {
  /** Shown while `value` is null. */
  placeholder?: string;
  /** Shown in the dialog, above the options. */
  children?: ReactNode;
}

/** A row that shows one of many options, and opens a dialog to change it. */
export function ChoiceRow<Value extends string>({
  label,
  options,
  value,
  placeholder,
  onChange,
  children,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <LinkRow
        icon={value === null ? 'help-circle-outline' : undefined}
        label={label}
        description={options.find((option) => option.value === value)?.label ?? placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          {children}
          <RadioList label={label} options={options} value={value} onChange={selectValue} />
        </Dialog>
      )}
    </>
  );
}
