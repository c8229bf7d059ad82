import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Row } from './Row';
import { type ScreenContentProps, ScreenFrame } from './ScreenFrame';

interface TabScreenProps extends ScreenContentProps {
  title: string;
  headerAccessory?: ReactNode;
}

export function TabScreen({ title, headerAccessory, ...contentProps }: TabScreenProps): ReactNode {
  const header = (
    <Row isWrapping style={styles.header}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      {headerAccessory}
    </Row>
  );
  return <ScreenFrame hasTabBar header={header} {...contentProps} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    justifyContent: 'space-between',
    alignContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
