import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AttackForm } from '../../src/components/attack/AttackForm';
import { FormLoader } from '../../src/components/common/FormLoader';
import { UnavailableScreen } from '../../src/components/common/UnavailableScreen';
import { useRouteParams } from '../../src/hooks/useAppNavigation';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { loadAttackForm } from '../../src/services/attacks/attackForm';

export function AttackDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { attackId, date } = useRouteParams<'AttackDetail'>();
  const query = useJournalQuery(loadAttackForm, attackId, date);
  const title = t(attackId === undefined ? 'attack.pastTitle' : 'attack.title');

  return (
    <FormLoader title={title} query={query}>
      {(data) =>
        data ? (
          <AttackForm title={title} data={data} />
        ) : (
          <UnavailableScreen title={title} message={t('attack.deleted')} />
        )
      }
    </FormLoader>
  );
}
