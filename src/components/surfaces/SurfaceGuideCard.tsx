import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { START_LINK_URL } from '../../constants/startLink';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { HintText } from '../common/HintText';
import { Icon, type IconName } from '../common/Icon';
import { LabelBlock } from '../common/LabelBlock';
import { Row } from '../common/Row';

const SURFACE_ICONS = {
  lockScreen: 'lock-closed-outline',
  control: 'toggle-outline',
  actionButton: 'mic-outline',
  homeScreen: 'apps-outline',
  watchApp: 'watch-outline',
  complication: 'time-outline',
  androidWidget: 'apps-outline',
  androidShortcut: 'flash-outline',
  hardwareKey: 'phone-portrait-outline',
} satisfies Record<string, IconName>;

const STEP_NUMBERS = [1, 2] as const;

interface SurfaceGuideCardProps {
  surface: keyof typeof SURFACE_ICONS;
}

export function SurfaceGuideCard({ surface }: SurfaceGuideCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card
      title={t(`surfaces.guide.${surface}.title`)}
      accessory={<Icon name={SURFACE_ICONS[surface]} />}
    >
      {STEP_NUMBERS.map((stepNumber) => (
        <Row key={stepNumber} gap="md" style={styles.step}>
          <AppText isStrong color="accentText" style={styles.stepNumber}>
            {stepNumber}
          </AppText>
          <LabelBlock label={t(`surfaces.guide.${surface}.step${stepNumber}`)} />
        </Row>
      ))}
      <HintText>{t(`surfaces.guide.${surface}.note`, { url: START_LINK_URL })}</HintText>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  stepNumber: { fontVariant: ['tabular-nums'] },
});
