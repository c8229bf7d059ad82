import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { ReportOptions } from '../../domain/report/options';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { createReport } from '../../services/report/createReport';
import { shareReport } from '../../services/report/shareReport';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { QueryView } from '../common/QueryView';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScreenHeader } from '../common/ScreenHeader';

interface ReportPreviewProps {
  options: ReportOptions;
  onClose(): void;
}

/** The second step of the Reports screen. Both ways back return to the options. */
export function ReportPreview({ options, onClose }: ReportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { HtmlPreview } = useDependencies().components;
  const query = useJournalQuery(createReport, options);
  const share = useAction(shareReport, { errorMessage: t('reportScreen.shareFailed') });
  const [previewError, setPreviewError] = useState<Error | null>(null);
  useHardwareBack(true, onClose);
  useAnnouncement(t('reportScreen.preview'));

  const report = query.data;
  const error = query.error ?? previewError;
  const header = <ScreenHeader title={t('reportScreen.preview')} onBack={onClose} />;

  function reloadPreview(): void {
    setPreviewError(null);
    query.reload();
  }

  if (report === undefined || error) {
    return (
      <ScreenFrame header={header}>
        <QueryView query={{ ...query, error, reload: reloadPreview }} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      header={header}
      isScrollable={false}
      footer={
        <>
          <AppText variant="caption" color="mutedText" align="center">
            {t('reportScreen.zoomHint')}
          </AppText>
          <Button
            icon="share-outline"
            label={t(share.isRunning ? 'reportScreen.preparing' : 'reportScreen.share')}
            isDisabled={share.isRunning}
            onPress={() => share.runAction(report)}
          />
        </>
      }
    >
      <Column isFlexible style={colorScheme === 'dark' && styles.dimmed}>
        <HtmlPreview
          html={report.html}
          label={t('reportScreen.previewLabel')}
          onError={setPreviewError}
        />
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // A full screen of white is painful during an attack.
  dimmed: { opacity: 0.8 },
});
