import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { joinLabels } from '../common/joinLabels';

interface ShowMoreButtonProps {
  /** The number of items that only the expanded list shows. The button is absent below 1. */
  extraCount: number;
  listName: string;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

export function ShowMoreButton({
  extraCount,
  listName,
  isExpanded,
  onChange,
}: ShowMoreButtonProps): ReactNode {
  const { t } = useTranslation();
  if (extraCount < 1) {
    return null;
  }
  const label = isExpanded ? t('analyses.showLess') : t('analyses.showMore', { count: extraCount });
  return (
    <Button
      variant="plain"
      icon={isExpanded ? 'chevron-up' : 'chevron-down'}
      label={label}
      accessibilityLabel={joinLabels(label, listName)}
      onPress={() => onChange(!isExpanded)}
    />
  );
}
