import type { ReactNode } from 'react';
import { Button } from '../common/Button';
import type { StepProps } from './StepLayout';

export function LocationStep({ onNext }: StepProps): ReactNode {
  return <Button label="Skip" onPress={onNext} />;
}
