import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Divider } from '../common/Divider';
import { LinkRow } from '../common/LinkRow';

const LINKS = [
  { routeName: 'Habits', icon: 'checkbox-outline' },
  { routeName: 'DataSources', icon: 'pulse-outline' },
] as const;

/** Opens the screens that supply daily values. */
export function DailyDataLinks(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <>
      <Divider />
      {LINKS.map(({ routeName, icon }) => (
        <LinkRow
          key={routeName}
          icon={icon}
          label={t(`menu.routes.${routeName}.label`)}
          description={t(`menu.routes.${routeName}.description`)}
          onPress={() => navigate(routeName)}
        />
      ))}
    </>
  );
}
