import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { TranslationKey } from '../../i18n';
import type { menu } from '../../i18n/en/menu';
import { Column } from './Column';
import type { IconName } from './Icon';
import { LinkRow } from './LinkRow';
import { SectionHeader } from './SectionHeader';

interface MenuItem {
  route: keyof typeof menu.routes;
  icon: IconName;
  isDestructive?: boolean;
}

export interface MenuSectionProps {
  titleKey: TranslationKey;
  items: MenuItem[];
}

export function MenuSection({ titleKey, items }: MenuSectionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { navigate } = useAppNavigation();

  return (
    <Column gap="sm">
      <SectionHeader title={t(titleKey)} />
      {items.map((item) => (
        <LinkRow
          key={item.route}
          icon={item.icon}
          color={item.isDestructive ? 'dangerText' : undefined}
          label={t(`menu.routes.${item.route}.label`)}
          description={t(`menu.routes.${item.route}.description`)}
          onPress={() => navigate(item.route)}
          style={[styles.row, { backgroundColor: colors.surface }]}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
