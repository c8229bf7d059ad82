import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { type Tone, TONES } from './tones';

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message: string;
  /** The buttons that answer the notice. */
  children?: ReactNode;
}

export function Notice({ tone = 'neutral', title, message, children }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { color, background, icon } = TONES[tone];

  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Row style={styles.body}>
        <Icon name={icon} size={20} color={color} />
        <Column isFlexible gap="xs">
          {title !== undefined && (
            <AppText variant="small" isStrong color={tone === 'neutral' ? 'text' : color}>
              {title}
            </AppText>
          )}
          <AppText variant="small">{message}</AppText>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.control, padding: SPACING.md },
  body: { alignItems: 'flex-start' },
});
