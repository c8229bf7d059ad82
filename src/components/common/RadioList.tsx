import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Column } from './Column';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { LabelBlock } from './LabelBlock';
import type { SingleChoiceProps } from './option';
import { Row } from './Row';
import { Touchable } from './Touchable';

export function RadioList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={joinLabels(option.label, option.description)}
            aria-checked={isSelected}

            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              { borderColor: colors.divider },
              isSelected && { backgroundColor: colors.accentTint, borderColor: colors.accentText },
            ]}
          >
            <Row gap="md">
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                color={isSelected ? 'accentText' : 'mutedText'}
              />
              <LabelBlock label={option.label} description={option.description} />
            </Row>
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { borderRadius: RADIUS.control, borderWidth: 1, padding: SPACING.md },
});
