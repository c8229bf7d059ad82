import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { SingleChoiceProps } from '../common/option';
import { RadioList } from '../common/RadioList';

interface QuestionCardProps<Value> extends SingleChoiceProps<Value> {
  title: string;
}

/** `label` is the question. */
export function QuestionCard<Value extends string>({
  title,
  ...choiceProps
}: QuestionCardProps<Value>): ReactNode {
  return (
    <Card title={title}>
      <AppText>{choiceProps.label}</AppText>
      <RadioList {...choiceProps} />
    </Card>
  );
}
