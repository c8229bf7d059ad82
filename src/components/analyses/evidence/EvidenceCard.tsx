import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../contexts/ThemeContext';
import type { Evidence } from '../../../domain/evidence/computeEvidence';
import { type ExposureCategory, isEventOrderUnknown } from '../../../domain/evidence/exposures';
import { computeRisks } from '../../../domain/statistics/mantelHaenszel';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatEvidenceSentence, getExposureLabel } from '../../../i18n/analysisText';
import { capitalizeText } from '../../../i18n/formatter';
import { ComparisonBar } from '../../charts/ComparisonBar';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Footnote } from '../../common/Footnote';
import { Icon, type IconName } from '../../common/Icon';
import { Row } from '../../common/Row';

const CATEGORY_ICONS: Record<ExposureCategory, IconName> = {
  weather: 'partly-sunny-outline',
  sleep: 'moon-outline',
  physiology: 'pulse-outline',
  activity: 'walk-outline',
  cycle: 'sync-outline',
  habit: 'checkbox-outline',
};

interface EvidenceCardProps {
  /** Its level is `supported` or `possible`. */
  evidence: Evidence;
}

export function EvidenceCard({ evidence }: EvidenceCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { kind, category, habitName, level, counts, range } = evidence;
  const { exposedRisk, unexposedRisk } = computeRisks(counts);
  const isSupported = level === 'supported';
  const notes = [
    range &&
      t('evidence.datesAnalysed', {
        startDate: formatter.formatDate(range.startDate),
        endDate: formatter.formatDate(range.endDate),
      }),
    !isSupported && t('evidence.possibleNote'),
    isEventOrderUnknown(evidence) && t('evidence.unknownOrder'),
  ];

  return (
    <Card>
      <Row gap="md">
        <View style={[styles.icon, { backgroundColor: colors.raisedSurface }]}>
          <Icon name={CATEGORY_ICONS[category]} size={24} />
        </View>
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {getExposureLabel(t, evidence)}
          </AppText>
          <Footnote>{t(`evidence.exposures.${kind}.definition`)}</Footnote>
        </Column>
      </Row>
      <Row>
        <Badge
          label={t(`evidence.levels.${level}`)}
          tone={isSupported ? 'warning' : 'neutral'}
          icon={isSupported ? 'link' : 'help-circle-outline'}
        />
      </Row>
      <AppText variant="small">{formatEvidenceSentence(t, formatter, evidence)}</AppText>
      <ComparisonBar
        label={capitalizeText(t(`evidence.exposures.${kind}.days`, { habitName }))}
        value={formatter.formatPercent(exposedRisk)}
        ratio={exposedRisk}
        isHighlighted
      />
      <ComparisonBar
        label={t('evidence.otherDays')}
        value={formatter.formatPercent(unexposedRisk)}
        ratio={unexposedRisk}
      />
      <Footnote>{notes.filter(Boolean).join(' ')}</Footnote>
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: { padding: SPACING.sm, borderRadius: RADIUS.control },
});
