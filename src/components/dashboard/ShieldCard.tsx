import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { describeShieldScore, summarizeShieldInputs } from '../../i18n/shieldText';
import { loadShield, type Shield } from '../../services/analysis/loadShield';
import { ShieldGauge } from '../analyses/shield/ShieldGauge';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { joinLabels } from '../common/joinLabels';
import { LinkRow } from '../common/LinkRow';
import { QueryView } from '../common/QueryView';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

export function ShieldCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const query = useJournalQuery(loadShield);
  const openShield = (): void => navigate('Shield');

  function renderShield({ score, inputs }: Shield): ReactNode {
    if (score === null) {
      return (
        <LinkRow icon="shield-outline" label={t('shield.noScore.title')} onPress={openShield} />
      );
    }
    const summary = summarizeShieldInputs(t, inputs);
    return (
      <Touchable
        aria-label={joinLabels(describeShieldScore(t, score), summary)}
        onPress={openShield}
      >
        <Row>
          <Column isFlexible>
            <ShieldGauge score={score} description={summary} size="compact" />
          </Column>
          <Icon name="chevron-forward" size={18} color="mutedText" />
        </Row>
      </Touchable>
    );
  }

  return (
    <QueryView query={query} isLoadingHidden>
      {(shield) => <Card title={t('shield.title')}>{renderShield(shield)}</Card>}
    </QueryView>
  );
}
