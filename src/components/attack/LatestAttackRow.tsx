import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getAttackDateRange } from '../../domain/attacks/coverage';
import { countDaysBetween } from '../../domain/dates';
import { getInstantDate } from '../../domain/instants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { Attack } from '../../types/attack';
import { Card } from '../common/Card';
import { LinkRow } from '../common/LinkRow';

interface LatestAttackRowProps {
  attack: Attack | null;
}

export function LatestAttackRow({ attack }: LatestAttackRowProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { formatDateTime } = useFormatter();
  const now = useNow();

  if (attack === null) {
    return (
      <Card>
        <LinkRow
          icon="leaf-outline"
          label={t('attack.none')}
          description={t('attack.addPast')}
          onPress={() => navigate('AttackDetail', {})}
        />
      </Card>
    );
  }

  const dayCount = countDaysBetween(getAttackDateRange(attack, now).endDate, getInstantDate(now));
  const elapsedLabel =
    dayCount > 1
      ? t('attack.latest.daysAgo', { dayCount })
      : t(dayCount === 1 ? 'attack.latest.yesterday' : 'attack.latest.today');
  return (
    <Card>
      <LinkRow
        icon="time-outline"
        label={t(`attack.latest.${attack.headacheType}`, { elapsed: elapsedLabel })}
        description={t('attack.startedAt', { dateTime: formatDateTime(attack.startAt) })}
        onPress={() => navigate('AttackDetail', { attackId: attack.id })}
      />
    </Card>
  );
}
