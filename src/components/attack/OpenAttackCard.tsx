import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isAttackUnclosed } from '../../domain/attacks/coverage';
import { hasAttackDetails } from '../../domain/attacks/draft';
import { getElapsedMs, getInstantDate, MS_PER_MINUTE } from '../../domain/instants';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { capitalizeText } from '../../i18n/formatter';
import { type OpenAttackData, setAttackIntensity } from '../../services/attacks/attackCard';
import { deleteAttack } from '../../services/attacks/deleteAttack';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { HintText } from '../common/HintText';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { DeleteAttackDialog } from './DeleteAttackDialog';
import { IntensityScale } from './IntensityScale';
import { QuickIntakes } from './QuickIntakes';

/** After this long the start time is worth keeping, so undoing asks first. */
const UNCONFIRMED_UNDO_LIMIT_MIN = 10;

interface OpenAttackCardProps {
  data: OpenAttackData;
}

export function OpenAttackCard({ data }: OpenAttackCardProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { formatDate, formatDuration, formatTime } = useFormatter();
  const now = useNow();
  const [isDeleting, setIsDeleting] = useState(false);
  const saveIntensity = useAction(setAttackIntensity);
  const undo = useAction(deleteAttack, { successMessage: t('attack.open.undone') });
  const { attack, intakes } = data;
  const elapsedMin = Math.max(0, Math.floor(getElapsedMs(attack.startAt, now) / MS_PER_MINUTE));
  const startDateLabel = formatDate(getInstantDate(attack.startAt), 'weekdayDayMonth');

  function undoStart(): void {
    if (hasAttackDetails(attack) || intakes.length > 0 || elapsedMin > UNCONFIRMED_UNDO_LIMIT_MIN) {
      setIsDeleting(true);
    } else {
      void undo.runAction(attack.id, { shouldDeleteIntakes: false });
    }
  }

  return (
    <Card>
      <Column>
        <AppText role="heading" variant="heading" color="accentText">
          {t('attack.open.since', { time: formatTime(attack.startAt) })}
        </AppText>
        <HintText>{`${capitalizeText(startDateLabel)} · ${formatDuration(elapsedMin)}`}</HintText>
      </Column>
      {isAttackUnclosed(attack, now) && (
        <Notice
          tone="warning"
          title={t('attack.statuses.unclosed')}
          message={t('attack.open.unclosed')}
        >
          <Button
            variant="plain"
            label={t('menu.routes.UrgentHelp.label')}
            onPress={() => navigate('UrgentHelp')}
          />
        </Notice>
      )}
      <IntensityScale
        value={attack.intensity}
        onChange={(intensity) => saveIntensity.runAction(attack.id, intensity)}
      />
      <QuickIntakes data={data} />
      <Button
        variant="secondary"
        icon="checkmark"
        label={t('attack.open.close')}
        onPress={() => navigate('CloseAttack', { attackId: attack.id })}
      />
      <Row isWrapping style={styles.secondaryActions}>
        <Button
          variant="plain"
          label={t('attack.open.details')}
          onPress={() => navigate('AttackDetail', { attackId: attack.id })}
        />
        <Button variant="plain" label={t('attack.open.undo')} onPress={undoStart} />
      </Row>
      {isDeleting && (
        <DeleteAttackDialog
          attackId={attack.id}
          intakeCount={intakes.length}
          onDeleted={() => setIsDeleting(false)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { justifyContent: 'space-around', marginVertical: -6 },
});
