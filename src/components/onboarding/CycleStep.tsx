import type { ReactNode } from 'react';
import { Button } from '../common/Button';
import type { StepProps } from './StepLayout';

export function CycleStep({ onNext }: StepProps): ReactNode {
  return <Button label="Continue" onPress={onNext} />;
}
