import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { RestoreFileControl } from '../../hooks/useRestoreFile';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { LinkRow } from '../common/LinkRow';
import { ScreenFrame } from '../common/ScreenFrame';
import { SwitchRow } from '../common/SwitchRow';
import { TaskProgress } from '../common/TaskProgress';
import { PassphraseField } from './PassphraseField';
import { RestoreErrorNotice } from './RestoreErrorNotice';

interface RestoreFileStepProps {
  header: ReactNode;
  control: RestoreFileControl;
}

/** Asks for a file and, if it is encrypted, for its passphrase. */
export function RestoreFileStep({ header, control }: RestoreFileStepProps): ReactNode {
  const { t } = useTranslation();
  const [passphrase, setPassphrase] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const { file, progressRatio, error } = control;
  const encryptedFile = file?.keyParameters ? file : null;

  function handleSubmit(): void {
    Keyboard.dismiss();
    void control.submitPassphrase(passphrase);
  }

  const mainButton = encryptedFile ? (
    <Button label={t('restore.open')} isDisabled={passphrase === ''} onPress={handleSubmit} />
  ) : (
    <Button icon="folder-open-outline" label={t('restore.pick')} onPress={control.pickFile} />
  );
  const footer =
    progressRatio === null ? (
      mainButton
    ) : (
      <TaskProgress
        label={t('restore.opening')}
        ratio={progressRatio}
        onCancel={control.cancelOpening}
      />
    );

  return (
    <ScreenFrame header={header} footer={footer}>
      {error && <RestoreErrorNotice error={error} />}
      {encryptedFile ? (
        <Card title={t('backup.status.title')}>
          <LinkRow
            icon="document-lock-outline"
            label={encryptedFile.name}
            description={t('restore.pickAnother')}
            onPress={control.pickFile}
          />
          <PassphraseField
            label={t('backup.passphrase.label')}
            autoComplete="current-password"
            value={passphrase}
            isVisible={isVisible}
            isDisabled={progressRatio !== null}
            onChangeText={setPassphrase}
          />
          <SwitchRow
            label={t('backup.passphrase.show')}
            value={isVisible}
            onChange={setIsVisible}
          />
        </Card>
      ) : (
        <Card>
          <EmptyState
            icon="cloud-download-outline"
            title={t('restore.introduction.title')}
            message={t('restore.introduction.message')}
          />
        </Card>
      )}
    </ScreenFrame>
  );
}
