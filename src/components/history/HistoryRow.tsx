import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { getAttackDurationMin, isAttackUnclosed } from '../../domain/attacks/coverage';
import { getInstantDate } from '../../domain/instants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { capitalizeText } from '../../i18n/formatter';
import type { HistoryItem } from '../../services/history/loadHistory';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { HintText } from '../common/HintText';
import { Icon } from '../common/Icon';
import { joinLabels } from '../common/joinLabels';
import { Row } from '../common/Row';
import { TONES } from '../common/tones';
import { Touchable } from '../common/Touchable';
import { getAttackTone } from './attackTone';

interface HistoryRowProps {
  item: HistoryItem;
}

export function HistoryRow({ item: { attack, medicationNames } }: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { navigate } = useAppNavigation();
  const { formatDate, formatDuration, formatTime } = useFormatter();
  const now = useNow();
  const { intensity, startAt } = attack;
  const tone = TONES[getAttackTone(attack)];

  function describeDuration(): string {
    if (attack.status === 'open') {
      return t(isAttackUnclosed(attack, now) ? 'attack.statuses.unclosed' : 'attack.statuses.open');
    }
    const durationMin = getAttackDurationMin(attack);
    return durationMin === null ? t('history.endUnknown') : formatDuration(durationMin);
  }

  const dateLabel = capitalizeText(formatDate(getInstantDate(startAt), 'weekdayDayMonth'));
  const title = `${dateLabel} · ${formatTime(startAt)}`;
  const typeLabels = attack.headacheType === 'other' ? [t('catalog.headacheTypes.other')] : [];
  const details = [...typeLabels, describeDuration(), ...medicationNames].join(' · ');
  const intensityLabel =
    intensity === null ? t('history.noIntensity') : t('history.intensity', { intensity });

  return (
    <Touchable
      aria-label={joinLabels(intensityLabel, title, details, attack.notes)}

      onPress={() => navigate('AttackDetail', { attackId: attack.id })}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <Row gap="md">
        <View style={[styles.intensity, { backgroundColor: colors[tone.background] }]}>
          <AppText variant="heading" color={tone.color} align="center" maxFontSizeMultiplier={1.5}>
            {intensity ?? '–'}
          </AppText>
        </View>
        <Column isFlexible>
          <AppText isStrong>{title}</AppText>
          <HintText>{details}</HintText>
          {attack.notes !== '' && (
            <AppText variant="caption" color="mutedText" numberOfLines={1}>
              {attack.notes}
            </AppText>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} color="mutedText" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: RADIUS.control, padding: SPACING.md },
  intensity: { width: 44, height: 44, borderRadius: RADIUS.round, justifyContent: 'center' },
});
