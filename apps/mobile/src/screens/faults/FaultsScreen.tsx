import { faultsTable, listFaultIds, listFaults } from '@hei/register';
import { parseFaultFilter, t, type FaultFilter } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  ColumnsButton,
  DataTable,
  Dialog,
  EmptyState,
  IconButton,
  Row,
  SaveTableButtons,
  Screen,
  Text,
  useColumnChoice,
  useMatchingSelection,
} from '../../components';
import { equipmentName } from '../../features/equipment/EquipmentLink';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWide } from '../../hooks/useIsWide';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import { useUrlFilter } from '../../hooks/useUrlFilter';
import { FAULT_COLUMNS, FaultCard } from './fault-columns';
import { FaultActionDialog } from './FaultActionDialog';
import { countChips, FaultFilters, unfiltered } from './FaultFilters';

const BULK_ACTIONS = ['assign', 'work-order'] as const;

function FilesDialog({
  filter,
  count,
  onClose,
}: {
  filter: FaultFilter;
  count: number;
  onClose(): void;
}): ReactElement {
  const navigation = useAppNavigation();
  function openImport(): void {
    onClose();
    navigation.navigate('WorkOrderImport');
  }
  return (
    <Dialog
      title={t('faults.list.export')}
      onDismiss={onClose}
      actions={<Button variant="plain" label={t('faults.list.done')} testID="close-files" onPress={onClose} />}
    >
      <Text>{t('faults.list.exportMessage', { count })}</Text>
      <SaveTableButtons
        fileName={`faults-${useToday()}`}
        table={(register, onProgress) => faultsTable(register, filter, onProgress)}
        disabled={count === 0}
        testID="export-faults"
      />
      <Text>{t('faults.list.importMessage')}</Text>
      <Row>
        <Button
          variant="outlined"
          icon="document-outline"
          label={t('workOrders.title')}
          needs="import"
          testID="import-work-orders"
          onPress={openImport}
        />
      </Row>
    </Dialog>
  );
}

export function FaultsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [filter, setFilter] = useUrlFilter(parseFaultFilter);
  const query = usePagedQuery(listFaults, filter);
  const columns = useColumnChoice('faults', FAULT_COLUMNS);
  const count = query.total ?? 0;
  const [ids, setIds] = useState(new Set<string>());
  const loadedIds = query.data?.map(({ fault }) => fault.id) ?? [];
  const selection = useMatchingSelection(
    { ids, onChange: setIds },
    (register) => listFaultIds(register, filter),
    loadedIds,
    count,
  );
  const deselect = (): void => setIds(new Set());
  const [dialog, setDialog] = useState<'files' | (typeof BULK_ACTIONS)[number]>();
  const emptiness = filter.search || countChips(filter) > 0 ? 'filtered' : (filter.show ?? 'open');
  const FilesButton = isWide ? Button : IconButton;

  function closeDialog(isSaved = false): void {
    setDialog(undefined);
    if (isSaved) deselect();
  }

  return (
    <Screen
      title={t('faults.title')}
      scroll={false}
      testID="faults"
      actions={
        <>
          <Button
            variant="plain"
            icon="repeat"
            label={t('faults.repeats.title')}
            testID="open-repeats"
            onPress={() => navigation.navigate('FaultRepeats')}
          />
          <FilesButton
            {...(isWide && { variant: 'outlined' })}
            icon="download-outline"
            label={t('faults.list.export')}
            testID="fault-files"
            onPress={() => setDialog('files')}
          />
        </>
      }
    >
      <DataTable
        query={query}
        testID="fault-list"
        columns={columns.shown}
        Card={FaultCard}
        keyOf={({ fault }) => fault.id}
        nameOf={({ fault, equipment }) => `${equipmentName(equipment)}, ${fault.title}`}
        testIdOf={() => 'fault-row'}
        onOpen={({ fault }) => navigation.navigate('Fault', { faultId: fault.id })}
        sort={filter.sort}
        onSort={(sort) => setFilter({ ...filter, sort })}
        selection={isWide ? selection : undefined}
        header={
          <>
            <FaultFilters filter={filter} isListed={query.data !== undefined} onChange={setFilter} />
            <Row>
              <Text variant="label" tone="secondary" aria-live="polite" testID="fault-count" style={styles.count}>
                {ids.size > 0
                  ? t('faults.list.selected', { count: ids.size })
                  : query.data && t('faults.count', { count })}
              </Text>
              {ids.size > 0 && (
                <>
                  <Button variant="plain" label={t('faults.list.deselect')} onPress={deselect} />
                  {BULK_ACTIONS.map((does) => (
                    <Button
                      key={does}
                      label={t(`faults.action.${does}.label`)}
                      needs="assign-fault"
                      testID={`bulk-${does}`}
                      onPress={() => setDialog(does)}
                    />
                  ))}
                </>
              )}
              {isWide && <ColumnsButton choice={columns} />}
            </Row>
          </>
        }
        empty={
          <EmptyState
            icon={emptiness === 'filtered' ? 'search' : 'checkmark-done'}
            title={t(`faults.empty.${emptiness}.title`)}
            message={t(`faults.empty.${emptiness}.message`)}
          >
            {emptiness === 'filtered' && (
              <Button variant="outlined" label={t('faults.list.clear')} onPress={() => setFilter(unfiltered(filter))} />
            )}
          </EmptyState>
        }
      />
      {dialog === 'files' && <FilesDialog filter={filter} count={count} onClose={() => closeDialog()} />}
      {dialog && dialog !== 'files' && <FaultActionDialog does={dialog} target={[...ids]} onClose={closeDialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1 } });
