import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, RADIUS } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import type { CalendarDate } from '../../types/primitives';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** How a marked day looks. The icon carries the meaning for users who cannot see the colour. */
export interface DayMark {
  icon: IconName;
  color: ColorName;
  background?: ColorName;
  /** Follows the date for the screen reader, and names the mark in the legend. */
  label: string;
}

interface CalendarDayProps {
  date: CalendarDate;
  mark?: DayMark;
  isSelected?: boolean;
  onPress?(): void;
}

export function CalendarDay({ date, mark, isSelected, onPress }: CalendarDayProps): ReactNode {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const isToday = useToday() === date;
  const dateLabel = formatDate(date, 'full');
  const label = mark ? `${dateLabel}, ${mark.label}` : dateLabel;

  const content = (
    <View
      style={[
        styles.day,
        mark?.background && { backgroundColor: colors[mark.background] },
        isToday && { borderColor: colors.controlBorder },
        isSelected && { borderColor: colors.text },
      ]}
    >
      <AppText variant="small" isStrong={isToday} color={mark?.color} maxFontSizeMultiplier={1.5}>
        {formatDate(date, 'day')}
      </AppText>
      <View style={styles.mark}>
        {mark && <Icon name={mark.icon} size={12} color={mark.color} />}
      </View>
    </View>
  );

  return onPress ? (
    <Touchable aria-label={label} accessibilityState={{ selected: isSelected }} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    marginHorizontal: 2,
    paddingVertical: 4,
    borderRadius: RADIUS.small,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  mark: { height: 13 },
});
