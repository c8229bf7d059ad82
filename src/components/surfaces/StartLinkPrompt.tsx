import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useAction } from '../../hooks/useAction';
import { useHaptic } from '../../hooks/useHaptic';
import { startAttackInApp } from '../../services/attacks/startAttack';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

/** Asks before the start link writes. It does not navigate, which could drop a form's draft. */
export function StartLinkPrompt(): ReactNode {
  const { t } = useTranslation();
  const { surfaces } = useDependencies();
  const playHaptic = useHaptic();
  const [isOpen, setIsOpen] = useState(false);
  const closePrompt = (): void => setIsOpen(false);
  const start = useAction(startAttackInApp, {
    successMessage: t('attack.start.done'),
    errorMessage: t('attack.start.failed'),
    onSuccess() {
      playHaptic('success');
      closePrompt();
    },
  });

  useEffect(() => surfaces.addStartLinkListener(() => setIsOpen(true)), [surfaces]);

  if (!isOpen) {
    return null;
  }
  return (
    <Dialog title={t('surfaces.link.title')} error={start.error} onClose={closePrompt}>
      <AppText>{t('surfaces.link.message')}</AppText>
      <Button
        label={t('surfaces.link.confirm')}
        isDisabled={start.isRunning}
        onPress={() => start.runAction()}
      />
      <Button variant="plain" label={t('common.cancel')} onPress={closePrompt} />
    </Dialog>
  );
}
