import type { ReactNode } from 'react';
import { Chip } from './Chip';
import { Field } from './Field';
import type { Option } from './option';
import { Row } from './Row';

interface ChipSelectProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value> | null): void;
}

/** An optional single choice: pressing the selected chip clears it. */
export function ChipSelect<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipSelectProps<Value>): ReactNode {
  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} isWrapping>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value === value ? null : option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
