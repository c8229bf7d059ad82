import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface ScreenHeaderProps {
  title: string;
  accessory?: ReactNode;
  onBack(): void;
}

export function ScreenHeader({ title, accessory, onBack }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <IconButton icon="arrow-back" color="text" label={t('common.back')} onPress={onBack} />
      <AppText
        role="heading"
        variant="heading"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.accessory}>{accessory}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.sm },
  title: { flex: 1 },
  accessory: { minWidth: MIN_TOUCH_TARGET },
});
