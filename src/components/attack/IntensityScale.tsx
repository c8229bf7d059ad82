import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { MAX_INTENSITY } from '../../types/attack';
import { AppText } from '../common/AppText';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

const INTENSITIES = Array.from({ length: MAX_INTENSITY + 1 }, (_value, index) => index);

interface IntensityScaleProps {
  value: number | null;
  onChange(value: number | null): void;
}

export function IntensityScale({ value, onChange }: IntensityScaleProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Field label={t('attack.intensity.label')}>
      <Row role="radiogroup" aria-label={t('attack.intensity.label')} isWrapping gap="xs">
        {INTENSITIES.map((intensity) => {
          const isSelected = intensity === value;
          return (
            <Touchable
              key={intensity}
              role="radio"
              aria-label={t('attack.intensity.value', { intensity })}
              aria-checked={isSelected}
              onPress={() => onChange(intensity)}
              style={[
                styles.step,
                { backgroundColor: isSelected ? colors.accent : colors.raisedSurface },
                isSelected && styles.selectedStep,
              ]}
            >
              <AppText isStrong color={isSelected ? 'textOnAccent' : 'text'} align="center">
                {intensity}
              </AppText>
            </Touchable>
          );
        })}
        {value !== null && (
          <IconButton
            icon="backspace-outline"
            color="mutedText"
            label={t('attack.intensity.clear')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Six steps fit on a line.
  step: { width: '15.3%', minHeight: 48, borderRadius: RADIUS.small },
  selectedStep: { borderRadius: RADIUS.round },
});
