import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/common/Button';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { QueryView } from '../../src/components/common/QueryView';
import { MedicationList } from '../../src/components/medications/MedicationList';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { loadMedications } from '../../src/services/medications/loadMedications';

export function MedicationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const query = useJournalQuery(loadMedications);

  return (
    <DetailScreen
      title={t('medications.title')}
      footer={
        <Button
          icon="add"
          label={t('medications.add')}
          onPress={() => navigate('MedicationForm', {})}
        />
      }
    >
      <QueryView query={query}>
        {(medications) => <MedicationList medications={medications} />}
      </QueryView>
    </DetailScreen>
  );
}
