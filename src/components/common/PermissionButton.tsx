import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useAction } from '../../hooks/useAction';
import { openSystemSettings } from '../../services/settings/openSystemSettings';
import { invalidateQueries } from '../../stores/journalStore';
import type { Dependencies } from '../../types/dependencies';
import type { PermissionStatus } from '../../types/device';
import { Button } from './Button';

interface PermissionButtonProps {
  label: string;
  status: PermissionStatus;
  requestPermission(dependencies: Dependencies): Promise<unknown>;
}

/** Shows the system prompt, or the system settings once the prompt can no longer appear. */
export function PermissionButton({
  label,
  status,
  requestPermission,
}: PermissionButtonProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const request = useAction(status === 'denied' ? openSystemSettings : requestPermission, {
    errorMessage: t('common.permissionFailed'),
    onSuccess: () => invalidateQueries(clock),
  });

  return (
    <Button
      variant="secondary"
      label={status === 'denied' ? t('common.openSystemSettings') : label}
      onPress={() => request.runAction()}
    />
  );
}
