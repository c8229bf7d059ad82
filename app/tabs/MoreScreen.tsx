import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSection, type MenuSectionProps } from '../../src/components/common/MenuSection';
import { TabScreen } from '../../src/components/common/TabScreen';

const SECTIONS: MenuSectionProps[] = [
  {
    titleKey: 'menu.sections.journal',
    items: [
      { route: 'Habits', icon: 'checkbox-outline' },
      { route: 'Reports', icon: 'document-text-outline' },
      { route: 'Cycle', icon: 'sync-circle-outline' },
    ],
  },
  {
    titleKey: 'menu.sections.app',
    items: [
      { route: 'Settings', icon: 'settings-outline' },
      { route: 'QuickStartGuide', icon: 'watch-outline' },
    ],
  },
  {
    titleKey: 'menu.sections.help',
    items: [
      { route: 'UrgentHelp', icon: 'call-outline' },
      { route: 'About', icon: 'information-circle-outline' },
    ],
  },
];

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.More')}>
      {SECTIONS.map((section) => (
        <MenuSection key={section.titleKey} {...section} />
      ))}
    </TabScreen>
  );
}
