import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';
import { HintText } from './HintText';
import { ProgressBar } from './ProgressBar';
import { Row } from './Row';

interface TaskProgressProps {
  label: string;
  ratio: number;
  hint?: string;
  onCancel?(): void;
}

/** Takes the place of the button that started a long task. */
export function TaskProgress({ label, ratio, hint, onCancel }: TaskProgressProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  useAnnouncement(label);

  return (
    <Column gap="sm" style={styles.container}>
      <Row aria-hidden style={styles.caption}>
        <AppText variant="small" isStrong>
          {label}
        </AppText>
        <HintText>{formatPercent(ratio)}</HintText>
      </Row>
      <ProgressBar label={label} ratio={ratio} />
      {hint !== undefined && <HintText>{hint}</HintText>}
      {onCancel && <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 52, justifyContent: 'center' },
  caption: { justifyContent: 'space-between' },
});
