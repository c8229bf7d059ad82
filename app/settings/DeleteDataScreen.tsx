import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '../../src/components/backup/ExportButton';
import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { Card } from '../../src/components/common/Card';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { IconList } from '../../src/components/common/IconList';
import { DeleteDataDialog } from '../../src/components/security/DeleteDataDialog';

export function DeleteDataScreen(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t('menu.routes.DeleteData.label');

  return (
    <DetailScreen
      title={title}
      footer={<Button variant="danger" label={title} onPress={() => setIsConfirming(true)} />}
    >
      <Card title={t('deleteData.deleted.title')}>
        <IconList
          iconColor="dangerText"
          items={[
            { icon: 'journal-outline', label: t('deleteData.deleted.journal') },
            { icon: 'pulse-outline', label: t('deleteData.deleted.context') },
            { icon: 'key-outline', label: t('deleteData.deleted.settings') },
          ]}
        />
      </Card>
      <Card title={t('deleteData.kept.title')}>
        <AppText>{t('deleteData.kept.message')}</AppText>
        <ExportButton variant="secondary" label={t('deleteData.exportFirst')} />
      </Card>
      {isConfirming && <DeleteDataDialog onClose={() => setIsConfirming(false)} />}
    </DetailScreen>
  );
}
