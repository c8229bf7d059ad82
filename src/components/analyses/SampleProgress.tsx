import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Footnote } from '../common/Footnote';
import { joinLabels } from '../common/joinLabels';
import { ProgressBar } from '../common/ProgressBar';

interface SampleProgressProps {
  label?: string;
  /** States the counts behind `ratio`. */
  description: string;
  ratio: number;
}

/** Progress towards the sample size that a figure needs. */
export function SampleProgress({ label, description, ratio }: SampleProgressProps): ReactNode {
  return (
    <Column gap="xs">
      <Column aria-hidden>
        {label !== undefined && <AppText variant="small">{label}</AppText>}
        <Footnote>{description}</Footnote>
      </Column>
      <ProgressBar label={joinLabels(label, description)} ratio={ratio} />
    </Column>
  );
}
