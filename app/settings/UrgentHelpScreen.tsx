import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/common/Button';
import { Card } from '../../src/components/common/Card';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { HintText } from '../../src/components/common/HintText';
import { IconList } from '../../src/components/common/IconList';
import { useDependencies } from '../../src/contexts/DependenciesContext';
import { getEmergencyNumber } from '../../src/domain/emergencyNumber';
import { useAction } from '../../src/hooks/useAction';

const EMERGENCY_SIGNS = ['suddenPain', 'fever', 'deficit', 'confusion', 'injury'] as const;
const CONSULTATION_SIGNS = ['patternChange', 'longAttack'] as const;

export function UrgentHelpScreen(): ReactNode {
  const { t } = useTranslation();
  const { device } = useDependencies();
  const phoneNumber = getEmergencyNumber(device.getLocale().regionCode);
  const call = useAction(() => device.openDialer(phoneNumber), {
    errorMessage: t('urgentHelp.callFailed', { phoneNumber }),
  });

  return (
    <DetailScreen
      title={t('menu.routes.UrgentHelp.label')}
      footer={
        <Button
          variant="danger"
          icon="call"
          label={t('urgentHelp.call', { phoneNumber })}
          onPress={() => call.runAction()}
        />
      }
    >
      <Card title={t('urgentHelp.emergency')}>
        <IconList
          iconColor="dangerText"
          items={EMERGENCY_SIGNS.map((sign) => ({
            icon: 'warning-outline',
            label: t(`urgentHelp.signs.${sign}`),
          }))}
        />
      </Card>
      <Card title={t('urgentHelp.consultation')}>
        <IconList
          items={CONSULTATION_SIGNS.map((sign) => ({
            icon: 'alert-circle-outline',
            label: t(`urgentHelp.signs.${sign}`),
          }))}
        />
      </Card>
      <HintText>{t('urgentHelp.note')}</HintText>
    </DetailScreen>
  );
}
