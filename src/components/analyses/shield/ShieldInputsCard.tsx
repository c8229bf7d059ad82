import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShieldInput, ShieldInputKind } from '../../../domain/shield/shieldInputs';
import { PENALTY_POINTS } from '../../../domain/shield/shieldScore';
import { useFormatter } from '../../../hooks/useFormatter';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { Icon, type IconName } from '../../common/Icon';
import { joinLabels } from '../../common/joinLabels';
import { LabelBlock } from '../../common/LabelBlock';
import { Row } from '../../common/Row';

const INPUT_ICONS: Record<ShieldInputKind, IconName> = {
  pressure: 'speedometer-outline',
  sleep: 'moon-outline',
  hrv: 'pulse-outline',
  habit: 'checkbox-outline',
};

interface ShieldInputsCardProps {
  title: string;
  inputs: ShieldInput[];
  children?: ReactNode;
}

function InputRow({ kind, habitName, value, isPenalized }: ShieldInput): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatter();
  const valueFormatters: Record<ShieldInputKind, (value: number) => string> = {
    pressure: (deltaHpa) => (deltaHpa > 0 ? '+' : '') + formatNumber(deltaHpa, 1),
    sleep: formatDuration,
    hrv: formatNumber,
    habit: (answer) => t(answer === 1 ? 'common.yes' : 'common.no'),
  };
  const label = t(`shield.inputs.${kind}.${isPenalized ? 'penalty' : 'label'}`, { habitName });
  const description =
    value === null
      ? t(`shield.inputs.${kind}.missing`)
      : t(`shield.inputs.${kind}.value`, { value: valueFormatters[kind](value) });
  const points = isPenalized ? `−${PENALTY_POINTS[kind]}` : undefined;

  return (
    <Row accessible role="group" aria-label={joinLabels(label, description, points)} gap="md">
      <Icon name={INPUT_ICONS[kind]} color={value === null ? 'mutedText' : 'accentText'} />
      <LabelBlock label={label} description={description} />
      {points !== undefined && <Badge tone="danger" label={points} />}
    </Row>
  );
}

/** Absent when `inputs` is empty. */
export function ShieldInputsCard({ title, inputs, children }: ShieldInputsCardProps): ReactNode {
  if (inputs.length === 0) {
    return null;
  }
  return (
    <Card title={title}>
      {inputs.map((input, index) => (
        <InputRow key={index} {...input} />
      ))}
      {children}
    </Card>
  );
}
