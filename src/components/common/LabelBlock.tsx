import type { ReactNode } from 'react';
import type { ColorName } from '../../constants/theme';
import { AppText } from './AppText';
import { Column } from './Column';
import { HintText } from './HintText';

interface LabelBlockProps {
  label: string;
  description?: string;
  color?: ColorName;
}

/** The text of a row. It takes the width that the row's icons and controls leave. */
export function LabelBlock({ label, description = '', color }: LabelBlockProps): ReactNode {
  return (
    <Column isFlexible>
      <AppText color={color}>{label}</AppText>
      {description !== '' && <HintText>{description}</HintText>}
    </Column>
  );
}
