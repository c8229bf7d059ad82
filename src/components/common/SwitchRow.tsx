import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { joinLabels } from './joinLabels';
import { LabelBlock } from './LabelBlock';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

/** The whole row is one control: React Native's `Switch` alone is under 44 pt high. */
export function SwitchRow({
  label,
  description,
  value,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={joinLabels(label, description)}
      aria-checked={value}

      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <Row gap="md">
        <LabelBlock label={label} description={description} />
        <View
          style={[
            styles.track,
            value
              ? {
                  alignItems: 'flex-end',
                  backgroundColor: colors.accent,
                  borderColor: colors.accent,
                }
              : { backgroundColor: colors.raisedSurface, borderColor: colors.controlBorder },
          ]}
        >
          <View
            style={[
              styles.thumb,
              { backgroundColor: value ? colors.textOnAccent : colors.controlBorder },
            ]}
          />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.round, borderWidth: 1 },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round },
});
