import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '../../src/components/backup/ExportButton';
import { Card } from '../../src/components/common/Card';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { IconList } from '../../src/components/common/IconList';
import { Notice } from '../../src/components/common/Notice';

const FORMATS = [
  { key: 'csv', icon: 'grid-outline' },
  { key: 'json', icon: 'code-slash-outline' },
] as const;

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen
      title={t('menu.routes.Export.label')}
      footer={<ExportButton variant="primary" label={t('dataExport.action')} />}
    >
      <Card title={t('dataExport.content')}>
        <IconList
          items={FORMATS.map(({ key, icon }) => ({
            icon,
            label: t(`dataExport.${key}.label`),
            description: t(`dataExport.${key}.description`),
          }))}
        />
      </Card>
      <Notice
        tone="warning"
        title={t('dataExport.warning.title')}
        message={t('dataExport.warning.message')}
      />
    </DetailScreen>
  );
}
