import type { ReactNode } from 'react';
import { useDependencies } from '../../contexts/DependenciesContext';
import { AppText } from '../common/AppText';

export function WeatherAttribution(): ReactNode {
  const { attribution } = useDependencies().weather;
  return (
    attribution !== null && (
      <AppText variant="caption" color="mutedText">
        {attribution}
      </AppText>
    )
  );
}
