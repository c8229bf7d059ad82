import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LOGO_PATH, LOGO_SIZE } from '../../constants/logo';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';

/** The mark, the app's name and its subtitle. */
export function Logo(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.logo}>
      <View aria-hidden>
        <Svg width={80} height={80} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
          <Path d={LOGO_PATH} fill={colors.accent} />
        </Svg>
      </View>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.5}>
        {t('common.appName')}
      </AppText>
      <AppText color="mutedText" align="center">
        {t('common.appSubtitle')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center' },
});
