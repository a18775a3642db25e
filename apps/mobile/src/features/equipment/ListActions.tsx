import { useState, type ReactElement } from 'react';
import { listEquipmentIds, registerTable } from '@hei/register';
import { t } from '@hei/shared';
import { Button, Dialog, SaveTableButtons, Text, type ListActionsProps } from '../../components';
import { useToday } from '../../hooks/useToday';
import { DeferButton } from '../planning/DeferButton';
import { MakePackButton } from '../planning/MakePackButton';
import { BulkChangeDialog } from './bulk/BulkChangeDialog';

function ExportButton({ filter }: ListActionsProps): ReactElement {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Button
        variant="plain"
        icon="download-outline"
        label={t('equipmentList.export.action')}
        testID="export-list"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t(`equipmentList.export.${filter.ids ? 'selection' : 'list'}`)}
          onDismiss={close}
          actions={<Button variant="plain" label={t('table.done')} testID="export-done" onPress={close} />}
        >
          <Text>{t('equipmentList.export.message')}</Text>
          <SaveTableButtons
            fileName={`equipment-${today}`}
            testID="list-export"
            table={async (register, onProgress) =>
              registerTable(register, onProgress, await listEquipmentIds(register, filter))
            }
          />
        </Dialog>
      )}
    </>
  );
}

function ChangeButton({ ids, onDone }: { ids: readonly string[]; onDone(): void }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon="create-outline"
        needs="edit-equipment"
        label={t('bulkChange.action')}
        testID="bulk-change"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <BulkChangeDialog ids={ids} onCancel={() => setIsOpen(false)} onDone={onDone} />}
    </>
  );
}

/**
 * What can be done with a filtered list, or with a selection from it. A new action is a button here:
 * `listEquipmentIds(register, filter)` gives its items in either case.
 */
export function ListActions({ filter, onDone }: ListActionsProps): ReactElement {
  const { ids } = filter;
  return (
    <>
      <ExportButton filter={filter} />
      {ids && onDone && (
        <>
          <DeferButton ids={ids} onDone={onDone} />
          <MakePackButton
            variant="outlined"
            label={t('packs.columns.name')}
            testID="pack-selection"
            items={() => ids}
            onDone={onDone}
          />
          <ChangeButton ids={ids} onDone={onDone} />
        </>
      )}
    </>
  );
}
