import type { ViewStyle } from 'react-native';
import { type ColorName, RADIUS, type ThemeColors } from '../../constants/theme';

export type AnswerName = 'yes' | 'no' | 'unanswered';

export const ANSWER_TEXT_COLORS: Record<AnswerName, ColorName> = {
  yes: 'accentText',
  no: 'text',
  unanswered: 'mutedText',
};

export function getAnswerName(answer: boolean | null): AnswerName {
  if (answer === null) {
    return 'unanswered';
  }
  return answer ? 'yes' : 'no';
}

/** An answer is a filled box and the lack of one a dashed outline, so colour is not the only cue. */
export function getAnswerStyle(colors: ThemeColors, answerName: AnswerName): ViewStyle {
  const stylesByAnswer: Record<AnswerName, ViewStyle> = {
    yes: { backgroundColor: colors.accentTint, borderColor: colors.accentText },
    no: { backgroundColor: colors.divider, borderColor: colors.controlBorder },
    unanswered: { borderColor: colors.controlBorder, borderStyle: 'dashed' },
  };
  return {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1,
    ...stylesByAnswer[answerName],
  };
}
