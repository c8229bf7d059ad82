import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SourceFields } from '../../domain/context/fields';
import { getWeatherRetryDeadline } from '../../domain/context/targets';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import type { MissingReason } from '../../services/context/loadAttackContext';
import type { ContextSnapshot } from '../../types/context';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** The screen on which the user can provide the data. */
const REASON_ROUTES: Partial<Record<MissingReason, 'DataSources' | 'Cycle'>> = {
  weatherOff: 'DataSources',
  weatherNoPermission: 'DataSources',
  healthPending: 'DataSources',
  noPeriodStart: 'Cycle',
};

interface MissingDataNoticeProps {
  snapshot: ContextSnapshot;
  fields: SourceFields;
  reason: MissingReason;
}

/** Says which fields of one source are missing, and how to provide them. */
export function MissingDataNotice({ snapshot, fields, reason }: MissingDataNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { formatTime } = useFormatter();
  const storeName = useHealthStoreName();
  const { source, presentFields, missingFields } = fields;
  const fieldNames = missingFields.map((field) => t(`catalog.contextFields.${field}`));
  const title =
    presentFields.length === 0
      ? t(`context.missing.sources.${source}`)
      : t('context.missing.fields', {
          fieldNames: fieldNames.join(t('context.missing.separator')),
        });
  const deadline = formatTime(getWeatherRetryDeadline(snapshot));
  const route = REASON_ROUTES[reason];

  return (
    <Notice title={title} message={t(`context.missing.reasons.${reason}`, { storeName, deadline })}>
      {route && (
        <Button
          variant="plain"
          label={t(`context.missing.open.${route}`)}
          onPress={() => navigate(route)}
        />
      )}
    </Notice>
  );
}
