import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Icon, type IconName } from '../common/Icon';
import { ScreenFrame } from '../common/ScreenFrame';

export interface StepProps {
  header: ReactNode;
  onNext(): void;
}

export interface StepContentProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

interface StepLayoutProps extends StepContentProps {
  header: ReactNode;
  footer: ReactNode;
}

export function StepLayout({
  header,
  footer,
  icon,
  title,
  message,
  children,
}: StepLayoutProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <ScreenFrame header={header} footer={footer}>
      <Column gap="md" style={styles.introduction}>
        <View style={[styles.icon, { backgroundColor: colors.accentTint }]}>
          <Icon name={icon} size={28} />
        </View>
        <AppText role="heading" variant="title" color="accentText">
          {title}
        </AppText>
        <AppText color="mutedText">{message}</AppText>
      </Column>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: SPACING.sm },
  icon: { alignSelf: 'flex-start', padding: SPACING.md, borderRadius: RADIUS.card },
});
