import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HintText } from '../../src/components/common/HintText';
import { TabScreen } from '../../src/components/common/TabScreen';
import { AttackCard } from '../../src/components/dashboard/AttackCard';
import { BackupNotice } from '../../src/components/dashboard/BackupNotice';
import { FailureNotices } from '../../src/components/dashboard/FailureNotices';
import { HabitsCard } from '../../src/components/dashboard/HabitsCard';
import { JournalGapNotice } from '../../src/components/dashboard/JournalGapNotice';
import { MonthCard } from '../../src/components/dashboard/MonthCard';
import { PressureCard } from '../../src/components/dashboard/PressureCard';
import { ShieldCard } from '../../src/components/dashboard/ShieldCard';
import { TreatmentsCard } from '../../src/components/dashboard/TreatmentsCard';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useToday } from '../../src/hooks/useNow';
import { capitalizeText } from '../../src/i18n/formatter';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();

  return (
    <TabScreen
      title={t('common.appName')}
      headerAccessory={<HintText>{capitalizeText(formatDate(today, 'weekdayDayMonth'))}</HintText>}
    >
      <AttackCard />
      <JournalGapNotice />
      <MonthCard />
      <ShieldCard />
      <TreatmentsCard />
      <HabitsCard />
      <PressureCard />
      <BackupNotice />
      <FailureNotices />
    </TabScreen>
  );
}
