import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import {
  HISTORY_PAGE_SIZE,
  type HistorySection,
  loadHistoryList,
} from '../../services/history/loadHistory';
import type { HistoryCriteria } from '../../types/history';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Footnote } from '../common/Footnote';
import { QueryView } from '../common/QueryView';
import { Row } from '../common/Row';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  criteria: HistoryCriteria;
  /** Scrolls with the list. */
  header: ReactNode;
  emptyState: ReactNode;
}

export function HistoryList({ criteria, header, emptyState }: HistoryListProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const [limit, setLimit] = useState(HISTORY_PAGE_SIZE);
  const query = useJournalQuery(loadHistoryList, criteria, limit);

  // Each load returns all the rows so far. Doubling keeps the total cost of scrolling linear.
  function loadMoreRows(): void {
    if (query.data?.hasMore && !query.isLoading) {
      setLimit(limit * 2);
    }
  }

  function describeCounts({ migraineCount, otherCount }: HistorySection): string {
    const attackLabel = t('common.attackCount', { count: migraineCount });
    return otherCount === 0
      ? attackLabel
      : `${attackLabel} · ${t('history.otherCount', { count: otherCount })}`;
  }

  return (
    <SectionList
      sections={query.data?.sections ?? []}
      keyExtractor={({ attack }) => attack.id}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      onEndReached={loadMoreRows}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          <QueryView query={query}>
            {({ sections }) => sections.length === 0 && emptyState}
          </QueryView>
        </Column>
      }
      renderSectionHeader={({ section }) => (
        <Row isWrapping style={styles.sectionHeader}>
          <AppText role="heading" variant="overline" color="accentText">
            {formatMonth(section.month)}
          </AppText>
          <Footnote>{describeCounts(section)}</Footnote>
        </Row>
      )}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <HistoryRow item={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  sectionHeader: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xl,
  },
  item: { paddingTop: SPACING.sm },
});
