import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import licenses from '../../assets/licenses.json';
import { AppText } from '../../src/components/common/AppText';
import { CollapsibleCard } from '../../src/components/common/CollapsibleCard';
import { DetailScreen } from '../../src/components/common/DetailScreen';

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('menu.routes.Licenses.label')}>
      {licenses.map(({ name, license, text }) => (
        <CollapsibleCard key={name} title={name} summary={license}>
          <AppText variant="caption">{text}</AppText>
        </CollapsibleCard>
      ))}
    </DetailScreen>
  );
}
