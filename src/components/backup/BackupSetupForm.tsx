import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  MIN_PASSPHRASE_LENGTH,
  type PassphraseError,
  validatePassphrase,
} from '../../domain/backup/passphrase';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { BACKUP_DESTINATIONS, type BackupSetup } from '../../services/backup/backupSetup';
import {
  cancelBackupSetup,
  runBackupSetup,
  useBackupSetupStore,
} from '../../stores/backupSetupStore';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DetailScreen } from '../common/DetailScreen';
import { HintText } from '../common/HintText';
import { Notice } from '../common/Notice';
import { RadioList } from '../common/RadioList';
import { SwitchRow } from '../common/SwitchRow';
import { TaskProgress } from '../common/TaskProgress';
import { PassphraseField } from './PassphraseField';

interface BackupSetupFormProps {
  isKeyMissing: boolean;
}

const INITIAL_DRAFT: BackupSetup & { confirmation: string } = {
  passphrase: '',
  confirmation: '',
  destination: 'directory',
};

export function BackupSetupForm({ isKeyMissing }: BackupSetupFormProps): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft, isDirty } = useDraft(INITIAL_DRAFT);
  const [isVisible, setIsVisible] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const progressRatio = useBackupSetupStore((state) => state.progressRatio);
  const setup = useAction(runBackupSetup, { errorMessage: t('backup.failed') });
  const passphraseError = validatePassphrase(draft.passphrase, draft.confirmation);
  const isRunning = setup.isRunning || progressRatio !== null;
  const fieldProps = { autoComplete: 'new-password', isVisible, isDisabled: isRunning } as const;

  function getErrorMessage(error: PassphraseError): string | undefined {
    return hasSubmitted && passphraseError === error
      ? t(`backup.passphrase.${error}`, { minLength: MIN_PASSPHRASE_LENGTH })
      : undefined;
  }

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (passphraseError === null) {
      Keyboard.dismiss();
      void setup.runAction(draft);
    }
  }

  const footer =
    progressRatio === null ? (
      <Button label={t('backup.setup.action')} isDisabled={isRunning} onPress={handleSubmit} />
    ) : (
      <TaskProgress
        label={t('backup.setup.progress')}
        hint={t('backup.setup.progressHint')}
        ratio={progressRatio}
        onCancel={cancelBackupSetup}
      />
    );

  return (
    <DetailScreen
      title={t('menu.routes.Backup.label')}
      hasUnsavedChanges={isDirty && !isRunning}
      footer={footer}
    >
      {isKeyMissing ? (
        <Notice
          tone="danger"
          title={t('backup.notices.keyMissing.title')}
          message={t('backup.notices.keyMissing.message')}
        />
      ) : (
        <HintText>{t('backup.setup.introduction')}</HintText>
      )}
      <Card title={t('backup.setup.encryption')}>
        <Notice
          tone="warning"
          title={t('backup.passphrase.warningTitle')}
          message={t('backup.passphrase.warning')}
        />
        <PassphraseField
          {...fieldProps}
          label={t('backup.passphrase.label')}
          value={draft.passphrase}
          error={getErrorMessage('tooShort')}
          onChangeText={(passphrase) => updateDraft({ passphrase })}
        />
        <PassphraseField
          {...fieldProps}
          label={t('backup.passphrase.confirmation')}
          value={draft.confirmation}
          error={getErrorMessage('mismatch')}
          onChangeText={(confirmation) => updateDraft({ confirmation })}
        />
        <SwitchRow label={t('backup.passphrase.show')} value={isVisible} onChange={setIsVisible} />
      </Card>
      <Card title={t('backup.destination')}>
        <RadioList
          label={t('backup.destination')}
          value={draft.destination}
          options={BACKUP_DESTINATIONS.map((value) => ({
            value,
            label: t(`backup.destinations.${value}.label`),
            description: t(`backup.destinations.${value}.description`),
          }))}
          onChange={(destination) => !isRunning && updateDraft({ destination })}
        />
      </Card>
    </DetailScreen>
  );
}
