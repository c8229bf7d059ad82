import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_MALE_CYCLE_LENGTH, MIN_MALE_CYCLE_LENGTH } from '../../types/settings';
import { AppText } from '../common/AppText';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { getInputStyle } from '../common/inputStyle';
import { Row } from '../common/Row';

interface CycleLengthFieldProps {
  value: number;
  onChange(value: number): void;
}

export function CycleLengthField({ value, onChange }: CycleLengthFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formattedValue = t('common.dayCount', { count: value });
  useAnnouncement(formattedValue);

  return (
    <Field label={t('cycle.male.length')}>
      <Row style={[getInputStyle(colors, false), styles.stepper]}>
        <IconButton
          icon="remove"
          label={t('cycle.male.shorten')}
          isDisabled={value <= MIN_MALE_CYCLE_LENGTH}
          onPress={() => onChange(value - 1)}
        />
        <AppText isStrong>{formattedValue}</AppText>
        <IconButton
          icon="add"
          label={t('cycle.male.lengthen')}
          isDisabled={value >= MAX_MALE_CYCLE_LENGTH}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'space-between', paddingHorizontal: 0, paddingVertical: 0 },
});
