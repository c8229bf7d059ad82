import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type HistoryCriteria, NO_HISTORY_FILTERS } from '../../types/history';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Column } from '../common/Column';
import { EmptyState } from '../common/EmptyState';
import { KeyboardScrollView } from '../common/KeyboardScrollView';
import { Row } from '../common/Row';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';
import { HistoryCalendar } from './HistoryCalendar';
import { HistoryFiltersDialog } from './HistoryFiltersDialog';
import { HistoryList } from './HistoryList';

const VIEW_MODES = ['list', 'calendar'] as const;
const NO_CRITERIA: HistoryCriteria = { filters: NO_HISTORY_FILTERS, searchText: '' };

export function HistoryView(): ReactNode {
  const { t } = useTranslation();
  const [viewMode, setViewMode] = useState<(typeof VIEW_MODES)[number]>('list');
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const [isFiltering, setIsFiltering] = useState(false);
  const filterCount = Object.values(criteria.filters).filter((value) => value !== null).length;
  const hasCriteria = filterCount > 0 || criteria.searchText.trim() !== '';

  const controls = (
    <>
      <SegmentedControl
        label={t('history.view')}
        options={VIEW_MODES.map((value) => ({ value, label: t(`history.views.${value}`) }))}
        value={viewMode}
        onChange={setViewMode}
      />
      <Row style={styles.searchRow}>
        <Column isFlexible>
          <TextField
            label={t('history.search')}
            value={criteria.searchText}
            onChangeText={(searchText) => setCriteria({ ...criteria, searchText })}
            autoCorrect={false}
            returnKeyType="search"
          />
        </Column>
        <Chip
          role="button"
          icon="options-outline"
          label={t('history.filters.title') + (filterCount > 0 ? ` (${filterCount})` : '')}
          isSelected={filterCount > 0}
          onPress={() => setIsFiltering(true)}
        />
      </Row>
    </>
  );

  const emptyState = hasCriteria ? (
    <EmptyState icon="search-outline" title={t('history.noMatch')}>
      <Button
        variant="secondary"
        label={t('history.showAll')}
        onPress={() => setCriteria(NO_CRITERIA)}
      />
    </EmptyState>
  ) : (
    <EmptyState icon="leaf-outline" title={t('attack.none')} message={t('history.empty')} />
  );

  return (
    <>
      {viewMode === 'list' ? (
        <HistoryList criteria={criteria} header={controls} emptyState={<Card>{emptyState}</Card>} />
      ) : (
        <KeyboardScrollView>
          {controls}
          <HistoryCalendar criteria={criteria} />
        </KeyboardScrollView>
      )}
      {isFiltering && (
        <HistoryFiltersDialog
          filters={criteria.filters}
          onChange={(filters) => setCriteria({ ...criteria, filters })}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { alignItems: 'flex-end' },
});
