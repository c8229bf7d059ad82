import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getAttackDurationMin } from '../../domain/attacks/coverage';
import {
  getMedicationAnswer,
  type MedicationAnswers,
} from '../../domain/csvImport/medicationRecords';
import { useFormatter } from '../../hooks/useFormatter';
import type { ImportPreview } from '../../services/csvImport/previewImport';
import type { ImportedAttack, ImportedIntake } from '../../types/csvImport';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Divider } from '../common/Divider';
import { EmptyState } from '../common/EmptyState';
import { HintText } from '../common/HintText';
import { Notice } from '../common/Notice';
import { StatGrid } from '../common/StatGrid';

const EXAMPLE_COUNT = 3;

interface PreviewCardProps {
  preview: ImportPreview;
  medicationAnswers: MedicationAnswers;
}

export function PreviewCard({
  preview: { attacks, range },
  medicationAnswers,
}: PreviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatDateTime, formatDuration, formatNumber } = useFormatter();

  function listIntakes({ intakes }: ImportedAttack): ImportedIntake[] {
    return intakes.filter(
      ({ catalogEntry, medicationName }) =>
        catalogEntry !== null ||
        getMedicationAnswer(medicationAnswers, medicationName) !== 'notMedication',
    );
  }

  function describeAttack(attack: ImportedAttack): string {
    const { headacheType, intensity } = attack;
    const durationMin = getAttackDurationMin({ ...attack, status: 'closed' });
    return [
      t(`catalog.headacheTypes.${headacheType}`),
      durationMin === null ? t('history.endUnknown') : formatDuration(durationMin),
      intensity === null ? t('history.noIntensity') : t('history.intensity', { intensity }),
      ...listIntakes(attack).map(({ medicationName }) => medicationName),
    ].join(' · ');
  }

  if (range === null) {
    return (
      <Card>
        <EmptyState
          icon="file-tray-outline"
          title={t('csvImport.preview.nothingNew')}
          message={t('csvImport.preview.nothingNewHint')}
        />
      </Card>
    );
  }

  const intakes = attacks.flatMap(listIntakes);
  const untimedAttackCount = attacks.filter(({ hasStartTime }) => !hasStartTime).length;
  const untimedIntakeCount = intakes.filter(({ takenAt }) => takenAt === null).length;
  return (
    <Card title={t('csvImport.preview.title')}>
      <AppText>{formatDateRange(range)}</AppText>
      <StatGrid
        stats={[
          { label: t('csvImport.preview.attacks'), value: formatNumber(attacks.length) },
          { label: t('csvImport.preview.intakes'), value: formatNumber(intakes.length) },
        ]}
      />
      <Divider />
      {attacks.slice(0, EXAMPLE_COUNT).map((attack) => (
        <Column key={attack.row.rowNumber}>
          <AppText isStrong>{formatDateTime(attack.startAt)}</AppText>
          <HintText>{describeAttack(attack)}</HintText>
        </Column>
      ))}
      {attacks.length > EXAMPLE_COUNT && (
        <HintText>
          {t('csvImport.preview.more', { count: attacks.length - EXAMPLE_COUNT })}
        </HintText>
      )}
      {untimedAttackCount > 0 && (
        <Notice message={t('csvImport.preview.untimedAttacks', { count: untimedAttackCount })} />
      )}
      {untimedIntakeCount > 0 && (
        <Notice message={t('csvImport.preview.untimedIntakes', { count: untimedIntakeCount })} />
      )}
    </Card>
  );
}
