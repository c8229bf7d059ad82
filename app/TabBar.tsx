import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../src/components/common/AppText';
import { Icon, type IconName } from '../src/components/common/Icon';
import { Touchable } from '../src/components/common/Touchable';
import { SPACING } from '../src/constants/theme';
import { useTheme } from '../src/contexts/ThemeContext';
import type { TabParamList } from '../src/types/navigation';

const TABS: { name: keyof TabParamList; icon: IconName; activeIcon: IconName }[] = [
  { name: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { name: 'History', icon: 'calendar-outline', activeIcon: 'calendar' },
  { name: 'Analyses', icon: 'bar-chart-outline', activeIcon: 'bar-chart' },
  { name: 'Treatments', icon: 'medkit-outline', activeIcon: 'medkit' },
  { name: 'More', icon: 'grid-outline', activeIcon: 'grid' },
];

/** Lists the five tabs only, and is absent on every other route. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const activeName = state.routes[state.index]?.name;

  if (!TABS.some(({ name }) => name === activeName)) {
    return null;
  }
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ name, icon, activeIcon }) => {
        const isActive = name === activeName;
        const color = isActive ? 'accentText' : 'mutedText';
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flexGrow: 1, minWidth: 68, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
});
