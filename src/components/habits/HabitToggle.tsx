import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { LabelBlock } from '../common/LabelBlock';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { ANSWER_TEXT_COLORS, getAnswerName, getAnswerStyle } from './answerStyles';

interface HabitToggleProps {
  name: string;
  answer: boolean | null;
  onPress(value: boolean): void;
}

export function HabitToggle({ name, answer, onPress }: HabitToggleProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Row role="radiogroup" aria-label={name}>
      <LabelBlock label={name} />
      {[true, false].map((value) => {
        const isSelected = value === answer;
        const appearance = getAnswerName(isSelected ? value : null);
        const label = t(`habits.answers.${getAnswerName(value)}`);
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={t('format.labelValue', { label: name, value: label })}
            aria-checked={isSelected}
            onPress={() => onPress(value)}
            style={[getAnswerStyle(colors, appearance), styles.option]}
          >
            <AppText variant="small" isStrong={isSelected} color={ANSWER_TEXT_COLORS[appearance]}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { minWidth: 52, paddingHorizontal: SPACING.xs },
});
