import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../../constants/theme';
import {
  getShieldTier,
  MAX_SHIELD_SCORE,
  type ShieldTier,
} from '../../../domain/shield/shieldScore';
import { ScoreRing } from '../../charts/ScoreRing';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { HintText } from '../../common/HintText';
import { Icon, type IconName } from '../../common/Icon';
import { Row } from '../../common/Row';

const TIER_STYLES: Record<ShieldTier, { color: ColorName; ringColor: ColorName; icon: IconName }> =
  {
    green: { color: 'successText', ringColor: 'successText', icon: 'shield-checkmark' },
    amber: { color: 'accentText', ringColor: 'accent', icon: 'shield-half' },
    red: { color: 'dangerText', ringColor: 'dangerText', icon: 'warning' },
  };

interface ShieldGaugeProps {
  score: number;
  description: string;
  size: 'compact' | 'large';
}

/** The score's ring, and its tier as a colour, an icon and a word. */
export function ShieldGauge({ score, description, size }: ShieldGaugeProps): ReactNode {
  const { t } = useTranslation();
  const tier = getShieldTier(score);
  const { color, ringColor, icon } = TIER_STYLES[tier];
  const ring = <ScoreRing ratio={score / MAX_SHIELD_SCORE} color={ringColor} size={size} />;
  const tierLabel = (
    <Row gap="xs">
      <Icon name={icon} size={20} color={color} />
      <AppText variant="heading" color={color}>
        {t(`shield.tiers.${tier}.label`)}
      </AppText>
    </Row>
  );

  return size === 'compact' ? (
    <Row gap="lg">
      {ring}
      <Column isFlexible gap="xs">
        {tierLabel}
        <HintText>{description}</HintText>
      </Column>
    </Row>
  ) : (
    <Column gap="sm" style={styles.large}>
      {ring}
      {tierLabel}
      <AppText variant="small" color="mutedText" align="center">
        {description}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  large: { alignItems: 'center' },
});
