import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { LinkRow } from '../common/LinkRow';

export function AcuteMedicationCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <Card title={t('treatments.acute')}>
      <LinkRow
        icon="list-outline"
        label={t('medications.intakes.title')}
        description={t('medications.intakes.description')}
        onPress={() => navigate('Intakes')}
      />
      <LinkRow
        icon="speedometer-outline"
        label={t('overuse.title')}
        description={t('overuse.description')}
        onPress={() => navigate('Overuse')}
      />
      <Button
        variant="secondary"
        icon="add"
        label={t('medications.intakes.add')}
        onPress={() => navigate('IntakeForm', {})}
      />
    </Card>
  );
}
