import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { Notice } from '../../src/components/common/Notice';
import { JournalStartCard } from '../../src/components/settings/JournalStartCard';
import { UntrackedRangesCard } from '../../src/components/settings/UntrackedRangesCard';

export function TrackedDaysScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('menu.routes.TrackedDays.label')}>
      <Notice message={t('tracking.explanation')} />
      <JournalStartCard />
      <UntrackedRangesCard />
    </DetailScreen>
  );
}
