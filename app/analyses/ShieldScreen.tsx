import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DailyDataLinks } from '../../src/components/analyses/DailyDataLinks';
import { ShieldGauge } from '../../src/components/analyses/shield/ShieldGauge';
import { ShieldInputsCard } from '../../src/components/analyses/shield/ShieldInputsCard';
import { Card } from '../../src/components/common/Card';
import { CollapsibleCard } from '../../src/components/common/CollapsibleCard';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { EmptyState } from '../../src/components/common/EmptyState';
import { HintText } from '../../src/components/common/HintText';
import { joinLabels } from '../../src/components/common/joinLabels';
import { Notice } from '../../src/components/common/Notice';
import { QueryView } from '../../src/components/common/QueryView';
import { ValueRow } from '../../src/components/common/ValueRow';
import { SHIELD_INPUT_KINDS } from '../../src/domain/shield/shieldInputs';
import { getShieldTier, PENALTY_POINTS } from '../../src/domain/shield/shieldScore';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { describeShieldScore } from '../../src/i18n/shieldText';
import { loadShield } from '../../src/services/analysis/loadShield';

export function ShieldScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useJournalQuery(loadShield);

  function renderScore(score: number | null): ReactNode {
    if (score === null) {
      return (
        <EmptyState
          icon="shield-outline"
          title={t('shield.noScore.title')}
          message={t('shield.noScore.message')}
        />
      );
    }
    const description = t(`shield.tiers.${getShieldTier(score)}.description`);
    return (
      <View
        accessible
        role="img"
        aria-label={joinLabels(describeShieldScore(t, score), description)}
      >
        <ShieldGauge score={score} description={description} size="large" />
      </View>
    );
  }

  return (
    <DetailScreen title={t('shield.title')}>
      <QueryView query={query}>
        {({ score, inputs }) => (
          <>
            <Card>{renderScore(score)}</Card>
            <ShieldInputsCard
              title={t('shield.sections.penalized')}
              inputs={inputs.filter(({ isPenalized }) => isPenalized)}
            />
            <ShieldInputsCard
              title={t('shield.sections.unpenalized')}
              inputs={inputs.filter(({ value, isPenalized }) => value !== null && !isPenalized)}
            />
            <ShieldInputsCard
              title={t('shield.sections.missing')}
              inputs={inputs.filter(({ value }) => value === null)}
            >
              <DailyDataLinks />
            </ShieldInputsCard>
            <CollapsibleCard title={t('shield.sections.formula')}>
              <HintText>{t('shield.formula')}</HintText>
              {SHIELD_INPUT_KINDS.map((kind) => (
                <ValueRow
                  key={kind}
                  label={t(`shield.inputs.${kind}.rule`)}
                  value={`−${PENALTY_POINTS[kind]}`}
                />
              ))}
            </CollapsibleCard>
            <Notice message={t('shield.limits')} />
          </>
        )}
      </QueryView>
    </DetailScreen>
  );
}
