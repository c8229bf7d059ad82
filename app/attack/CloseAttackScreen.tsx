import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseAttackForm } from '../../src/components/attack/CloseAttackForm';
import { FormLoader } from '../../src/components/common/FormLoader';
import { UnavailableScreen } from '../../src/components/common/UnavailableScreen';
import { useRouteParams } from '../../src/hooks/useAppNavigation';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { loadAttackForm } from '../../src/services/attacks/attackForm';

export function CloseAttackScreen(): ReactNode {
  const { t } = useTranslation();
  const { attackId } = useRouteParams<'CloseAttack'>();
  const query = useJournalQuery(loadAttackForm, attackId);
  const title = t('attack.close.title');

  return (
    <FormLoader title={title} query={query}>
      {(data) =>
        data?.initialDraft.status === 'open' ? (
          <CloseAttackForm storedDraft={data.initialDraft} />
        ) : (
          <UnavailableScreen
            title={title}
            message={t(data ? 'attack.close.alreadyClosed' : 'attack.deleted')}
          />
        )
      }
    </FormLoader>
  );
}
