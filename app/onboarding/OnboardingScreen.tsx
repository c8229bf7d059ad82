import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { CycleStep } from '../../src/components/onboarding/CycleStep';
import { HealthStep } from '../../src/components/onboarding/HealthStep';
import { LocationStep } from '../../src/components/onboarding/LocationStep';
import { ReminderStep } from '../../src/components/onboarding/ReminderStep';
import type { StepProps } from '../../src/components/onboarding/StepLayout';
import { StorageStep } from '../../src/components/onboarding/StorageStep';
import { WelcomeStep } from '../../src/components/onboarding/WelcomeStep';
import { useFlags } from '../../src/hooks/useFlags';
import { useHardwareBack } from '../../src/hooks/useHardwareBack';

/** The cycle mode comes before the health step, which asks for cycle data only if it is used. */
const STEPS: ComponentType<StepProps>[] = [
  StorageStep,
  CycleStep,
  HealthStep,
  LocationStep,
  ReminderStep,
];

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { setFlags } = useFlags();
  // Step 0 is the welcome screen.
  const [stepNumber, setStepNumber] = useState(0);
  const Step = STEPS[stepNumber - 1];

  function showPreviousStep(): void {
    setStepNumber(stepNumber - 1);
  }

  function showNextStep(): void {
    if (stepNumber === STEPS.length) {
      setFlags({ isOnboardingInProgress: false });
    } else {
      setStepNumber(stepNumber + 1);
    }
  }

  useHardwareBack(stepNumber > 0, showPreviousStep);

  if (Step === undefined) {
    return <WelcomeStep onNext={showNextStep} />;
  }
  const title = t('onboarding.progress', { stepNumber, stepCount: STEPS.length });
  return (
    <Step header={<ScreenHeader title={title} onBack={showPreviousStep} />} onNext={showNextStep} />
  );
}
