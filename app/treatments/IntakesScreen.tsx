import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/common/Button';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { IntakeCalendar } from '../../src/components/intakes/IntakeCalendar';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';

export function IntakesScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <DetailScreen
      title={t('medications.intakes.title')}
      footer={
        <Button
          icon="add"
          label={t('medications.intakes.add')}
          onPress={() => navigate('IntakeForm', {})}
        />
      }
    >
      <IntakeCalendar />
    </DetailScreen>
  );
}
