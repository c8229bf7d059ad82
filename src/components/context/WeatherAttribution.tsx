import type { ReactNode } from 'react';
import { useDependencies } from '../../contexts/DependenciesContext';
import { Footnote } from '../common/Footnote';

export function WeatherAttribution(): ReactNode {
  const { attribution } = useDependencies().weather;
  return attribution !== null && <Footnote>{attribution}</Footnote>;
}
