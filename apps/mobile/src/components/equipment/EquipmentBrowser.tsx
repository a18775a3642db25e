import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { browseEquipment, type EquipmentFilter, type EquipmentSummary } from '@hei/register';
import { useIsWide } from '../../hooks/useIsWide';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { Button } from '../Button';
import { PagedList } from '../PagedList';
import { EmptyState, QueryFallback } from '../States';
import { Text } from '../Text';
import { TutorialTarget } from '../TutorialTarget';
import { EquipmentFilters } from './EquipmentFilters';
import { EquipmentRow, EquipmentTableHead } from './EquipmentRow';
import { SelectionBar, withSelected, type Selection } from './SelectionBar';

interface Props {
  /** Always applies. */
  scope?: EquipmentFilter;
  /** What the search and the chips start from. */
  initialFilter?: EquipmentFilter;
  onFilterChange?(filter: EquipmentFilter): void;
  /** Goes above the search, and scrolls with the list. */
  header?: ReactNode;
  /** Buttons for when the scope holds nothing. */
  emptyActions?: ReactNode;
  onPress?(summary: EquipmentSummary): void;
  /** In place of `onPress`: the rows become checkboxes. */
  selection?: Selection;
  /** More badges for a row. */
  badges?(summary: EquipmentSummary): ReactNode;
}

/** A searchable, filterable list of equipment. It fills a `Screen` that has `scroll={false}`. */
export function EquipmentBrowser({
  scope = {},
  initialFilter = {},
  onFilterChange,
  header,
  emptyActions,
  onPress,
  selection,
  badges,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [chosen, setChosen] = useState(initialFilter);
  const filter = { ...scope, ...chosen };
  const query = usePagedQuery(browseEquipment, filter);
  const isNarrowed = Object.values(chosen).some((value) => value !== undefined && value !== '');
  const hasRows = !!query.data?.length;

  function choose(next: EquipmentFilter): void {
    setChosen(next);
    onFilterChange?.(next);
  }

  // The same function each time, so that a keystroke does not draw the old rows again before the new ones.
  const press = useLatestCallback((summary: EquipmentSummary): void => {
    const { id } = summary.equipment;
    if (selection) selection.onChange(withSelected(selection.ids, [id], !selection.ids.has(id)));
    else onPress?.(summary);
  });

  // Drawing an empty list first would hold up the first read, and the list would then be measured twice.
  if (!query.data && !query.error) return <QueryFallback query={query} />;
  return (
    <PagedList
      query={query}
      joined={isWide}
      testID="equipment-list"
      keyOf={(summary) => summary.equipment.id}
      renderItem={(summary) => (
        <EquipmentRow summary={summary} selected={selection?.ids.has(summary.equipment.id)} onPress={press}>
          {badges?.(summary)}
        </EquipmentRow>
      )}
      header={
        <>
          {header}
          <TutorialTarget name="search">
            <EquipmentFilters scope={scope} filter={chosen} onChange={choose} />
          </TutorialTarget>
          {selection && <SelectionBar selection={selection} filter={filter} />}
          <Text variant="label" tone="secondary" aria-live="polite" testID="equipment-count">
            {query.total === undefined ? ' ' : t('equipment.count', { count: query.total })}
          </Text>
          {hasRows && <EquipmentTableHead />}
        </>
      }
      empty={
        isNarrowed ? (
          <EmptyState icon="search" title={t('equipment.noMatch.title')} message={t('equipment.noMatch.message')}>
            <Button variant="outlined" label={t('equipment.filter.clear')} onPress={() => choose({})} />
          </EmptyState>
        ) : (
          <EmptyState icon="cube-outline" title={t('equipment.empty.title')} message={t('equipment.empty.message')}>
            {emptyActions}
          </EmptyState>
        )
      }
    />
  );
}
