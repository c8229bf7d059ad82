import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AttackTimes, getAttackDurationMin } from '../../domain/attacks/coverage';
import { isSameMinute } from '../../domain/instants';
import { useFormatter } from '../../hooks/useFormatter';
import type { Instant } from '../../types/primitives';
import { HintText } from '../common/HintText';
import { InstantField } from '../common/InstantField';
import { SegmentedControl } from '../common/SegmentedControl';

type EndState = 'ongoing' | 'known' | 'unknown';

interface AttackEndFieldProps {
  times: AttackTimes;
  /** The end that is proposed when the user says that it is known. */
  defaultEndAt: Instant;
  canBeOpen?: boolean;
  error?: string;
  onChange(changes: Pick<AttackTimes, 'status' | 'endAt'>): void;
}

function getEndState({ status, endAt }: AttackTimes): EndState {
  if (status === 'open') {
    return 'ongoing';
  }
  return endAt === null ? 'unknown' : 'known';
}

export function AttackEndField({
  times,
  defaultEndAt,
  canBeOpen = false,
  error,
  onChange,
}: AttackEndFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const endStates: EndState[] = canBeOpen ? ['ongoing', 'known', 'unknown'] : ['known', 'unknown'];
  const durationMin = getAttackDurationMin(times);

  function selectEndState(endState: EndState): void {
    onChange({
      status: endState === 'ongoing' ? 'open' : 'closed',
      endAt: endState === 'known' ? (times.endAt ?? defaultEndAt) : null,
    });
  }

  // The picker drops seconds, which would put an end in the start's own minute before the start.
  function selectEnd(endAt: Instant): void {
    onChange({
      status: 'closed',
      endAt: isSameMinute(times.startAt, endAt) ? times.startAt : endAt,
    });
  }

  return (
    <>
      <SegmentedControl
        label={t('attack.times.end')}
        options={endStates.map((value) => ({ value, label: t(`attack.times.${value}`) }))}
        value={getEndState(times)}
        onChange={selectEndState}
      />
      {times.endAt !== null && (
        <InstantField
          label={t('attack.times.end')}
          value={times.endAt}
          error={error}
          onChange={selectEnd}
        />
      )}
      {durationMin !== null && durationMin >= 0 && (
        <HintText>{t('attack.times.duration', { duration: formatDuration(durationMin) })}</HintText>
      )}
    </>
  );
}
