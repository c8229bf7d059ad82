import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InjectedTreatment } from '../../domain/treatments/injections';
import { Card } from '../common/Card';
import { HintText } from '../common/HintText';
import { InjectedTreatmentRow } from './InjectedTreatmentRow';
import { LogInjectionButton } from './LogInjectionButton';

interface InjectionsCardProps {
  treatments: InjectedTreatment[];
}

export function InjectionsCard({ treatments }: InjectionsCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('injections.title')}>
      {treatments.length === 0 && <HintText>{t('injections.empty')}</HintText>}
      {treatments.map((treatment) => (
        <InjectedTreatmentRow key={treatment.medication.id} treatment={treatment} />
      ))}
      <LogInjectionButton variant="secondary" treatments={treatments} />
    </Card>
  );
}
