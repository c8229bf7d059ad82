import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../src/components/common/AppText';
import { Card } from '../../src/components/common/Card';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { HintText } from '../../src/components/common/HintText';
import { IconList } from '../../src/components/common/IconList';
import { Logo } from '../../src/components/common/Logo';
import { MenuSection } from '../../src/components/common/MenuSection';
import { useDependencies } from '../../src/contexts/DependenciesContext';

const PRIVACY_TOPICS = [
  { name: 'storage', icon: 'phone-portrait-outline' },
  { name: 'health', icon: 'heart-outline' },
  { name: 'weather', icon: 'partly-sunny-outline' },
  { name: 'sharing', icon: 'share-outline' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { device } = useDependencies();

  return (
    <DetailScreen title={t('menu.routes.About.label')}>
      <Logo />
      <AppText variant="caption" color="mutedText" align="center">
        {t('about.version', { version: device.appVersion })}
      </AppText>
      <Card title={t('about.disclaimer')}>
        <AppText>{t('common.disclaimer')}</AppText>
        <HintText>{t('about.catalog')}</HintText>
      </Card>
      <Card title={t('about.privacy.title')}>
        <IconList
          items={PRIVACY_TOPICS.map(({ name, icon }) => ({
            icon,
            label: t(`about.privacy.${name}.label`),
            description: t(`about.privacy.${name}.description`),
          }))}
        />
      </Card>
      <MenuSection
        titleKey="menu.sections.legal"
        items={[{ route: 'Licenses', icon: 'code-slash-outline' }]}
      />
    </DetailScreen>
  );
}
