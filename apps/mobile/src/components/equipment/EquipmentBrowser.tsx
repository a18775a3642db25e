import { useMemo, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  listCountedEquipment,
  listCustomFields,
  listEquipmentIds,
  type EquipmentFilter,
  type EquipmentSummary,
} from '@hei/register';
import { t, type CustomField } from '@hei/shared';
import { useIsWide } from '../../hooks/useIsWide';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { SPACE, TARGET } from '../../theme';
import { Button } from '../Button';
import { Row } from '../Layout';
import { EmptyState, QueryFallback } from '../States';
import { useColumnChoice } from '../table/columns';
import { ColumnsButton } from '../table/ColumnsButton';
import { DataTable } from '../table/DataTable';
import { Text } from '../Text';
import { TutorialTarget } from '../TutorialTarget';
import { EquipmentCard, equipmentColumns } from './EquipmentColumns';
import { EquipmentFilters } from './EquipmentFilters';
import { PickerBar, SelectionBar } from './SelectionBar';
import { useMatchingSelection, type Selection } from '../table/useMatchingSelection';
import { itemCount } from './wording';

/** What a list's actions work on: all that match its filter, or else the selected items, which `filter.ids` holds. */
export interface ListActionsProps {
  filter: EquipmentFilter;
  /** Given for a selection, to end it. */
  onDone?(): void;
}

interface Props {
  /** Always applies. */
  scope?: EquipmentFilter;
  /** The search, filters and sort, where the screen keeps them. */
  filterState?: [EquipmentFilter, (next: EquipmentFilter) => void];
  /** Goes above the search, and scrolls with the list. */
  header?: ReactNode;
  /** Buttons for when the scope holds nothing. */
  emptyActions?: ReactNode;
  /** In place of the advice to add equipment. */
  empty?: ReactElement;
  onPress?(summary: EquipmentSummary): void;
  /** Buttons for the list, and for a selection from it. */
  Actions?: ComponentType<ListActionsProps>;
  /** In place of `onPress` and `Actions`: the rows become checkboxes. */
  selection?: Selection;
}

const NO_IDS: ReadonlySet<string> = new Set();
const NO_FIELDS: CustomField[] = [];

/** A list of equipment to search, filter, sort and select from. It fills a `Screen` that has `scroll={false}`. */
export function EquipmentBrowser({
  scope = {},
  filterState,
  header,
  emptyActions,
  empty,
  onPress,
  Actions,
  selection: picked,
}: Props): ReactElement {
  const isWide = useIsWide();
  const ownState = useState<EquipmentFilter>({});
  const [chosen, choose] = filterState ?? ownState;
  const filter = { ...chosen, ...scope };
  const query = usePagedQuery(listCountedEquipment, filter);
  const counts = query.firstPage?.counts;
  const customFields = useRegisterQuery(listCustomFields).data ?? NO_FIELDS;
  const columns = useColumnChoice(
    'equipment',
    useMemo(() => equipmentColumns(customFields), [customFields]),
  );

  const [selected, setSelected] = useState<ReadonlySet<string>>();
  const total = counts ? counts.equipment + counts.removed : Infinity;
  const selection = useMatchingSelection(
    picked ?? { ids: selected ?? NO_IDS, onChange: setSelected },
    (register) => listEquipmentIds(register, filter),
    query.data?.map(({ equipment }) => equipment.id) ?? [],
    total,
  );
  const endSelecting = (): void => setSelected(undefined);
  const isSelecting = selected !== undefined && (selected.size > 0 || !isWide);
  const isNarrowed = Object.entries(chosen).some(
    ([name, value]) => name !== 'sort' && !(name in scope) && (value ?? '') !== '',
  );

  // Drawing an empty list first would hold up the first read, and the list would then be measured twice.
  if (!query.data && !query.error) return <QueryFallback query={query} />;
  const tools = !!query.data?.length && (
    <Row style={styles.tools}>
      {Actions && !isSelecting && <Actions filter={filter} />}
      {Actions && !isSelecting && !isWide && (
        <Button
          variant="plain"
          label={t('equipmentList.selection.start')}
          testID="start-selecting"
          onPress={() => setSelected(NO_IDS)}
        />
      )}
      <ColumnsButton choice={columns} />
    </Row>
  );
  return (
    <>
      <DataTable
        query={query}
        testID="equipment-list"
        columns={columns.shown}
        Card={EquipmentCard}
        keyOf={({ equipment }) => equipment.id}
        nameOf={({ equipment }) => equipment.tagNo}
        testIdOf={({ equipment }) => `equipment-row-${equipment.tagNo}`}
        onOpen={onPress}
        sort={filter.sort ?? (filter.due ? undefined : 'tagNo')}
        onSort={(sort) => choose({ ...chosen, sort })}
        selection={picked || isSelecting || (Actions && isWide) ? selection : undefined}
        header={
          <>
            {header}
            <TutorialTarget name="search">
              <EquipmentFilters
                scope={scope}
                filter={chosen}
                customFields={customFields}
                columns={columns.all}
                onChange={choose}
              />
            </TutorialTarget>
            {picked && <PickerBar selection={selection} />}
            <Row style={styles.summary}>
              <Text variant="label" tone="secondary" aria-live="polite" testID="equipment-count" style={styles.count}>
                {counts ? itemCount(counts) : ' '}
              </Text>
              {tools}
            </Row>
          </>
        }
        empty={
          isNarrowed ? (
            <EmptyState
              icon="search"
              title={t('equipmentList.noMatch.title')}
              message={t('equipmentList.noMatch.message')}
            >
              <Button variant="outlined" label={t('equipmentList.filters.clear')} onPress={() => choose({})} />
            </EmptyState>
          ) : (
            (empty ?? (
              <EmptyState icon="cube-outline" title={t('equipment.empty.title')} message={t('equipment.empty.message')}>
                {emptyActions}
              </EmptyState>
            ))
          )
        }
      />
      {Actions && isSelecting && (
        <SelectionBar selection={selection} onEnd={endSelecting}>
          <Actions filter={{ ids: [...selected], sort: filter.sort }} onDone={endSelecting} />
        </SelectionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 0, alignContent: 'center', minHeight: TARGET, marginVertical: -SPACE.sm },
  count: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  tools: { gap: 0, justifyContent: 'flex-end' },
});
