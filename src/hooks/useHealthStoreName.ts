import { useTranslation } from 'react-i18next';
import { useDependencies } from '../contexts/DependenciesContext';

export function useHealthStoreName(): string {
  const { t } = useTranslation();
  return t(`dataSources.health.stores.${useDependencies().health.store}`);
}
