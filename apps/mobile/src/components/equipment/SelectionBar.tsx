import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listEquipmentIds, type EquipmentFilter } from '@hei/register';
import { useCommand } from '../../hooks/useCommand';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Text } from '../Text';

export interface Selection {
  ids: ReadonlySet<string>;
  onChange(ids: Set<string>): void;
}

export function withSelected(ids: ReadonlySet<string>, changed: readonly string[], selected: boolean): Set<string> {
  const next = new Set(ids);
  for (const id of changed) {
    if (selected) next.add(id);
    else next.delete(id);
  }
  return next;
}

/** Both buttons act on everything that matches the filter, loaded or not. */
export function SelectionBar({ selection, filter }: { selection: Selection; filter: EquipmentFilter }): ReactElement {
  const { t } = useTranslation();
  const command = useCommand();

  async function setAll(selected: boolean): Promise<void> {
    const outcome = await command.run((register) => listEquipmentIds(register, filter));
    if (outcome.ok) selection.onChange(withSelected(selection.ids, outcome.value, selected));
  }

  return (
    <Row>
      <Button
        variant="outlined"
        label={t('equipment.selection.all')}
        testID="select-all"
        onPress={() => void setAll(true)}
      />
      <Button
        variant="outlined"
        label={t('equipment.selection.none')}
        testID="select-none"
        onPress={() => void setAll(false)}
      />
      <Text variant="strong" aria-live="polite" testID="selected-count">
        {t('equipment.selection.count', { count: selection.ids.size })}
      </Text>
    </Row>
  );
}
