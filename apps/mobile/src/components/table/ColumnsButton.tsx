import { useState, type ReactElement } from 'react';
import { t } from '@hei/shared';
import { useIsWide } from '../../hooks/useIsWide';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { MultiChoiceField } from '../fields/Choices';
import type { ColumnChoice } from './columns';

/** Draws nothing on a phone, which shows cards. */
export function ColumnsButton<Item>({ choice }: { choice: ColumnChoice<Item> }): ReactElement | null {
  const [ticked, setTicked] = useState<string[]>();
  if (!useIsWide()) return null;

  function choose(ids: string[] | null): void {
    setTicked(undefined);
    choice.choose(ids);
  }

  return (
    <>
      <Button
        variant="plain"
        icon="grid-outline"
        label={t('table.columns')}
        testID="choose-columns"
        onPress={() => setTicked(choice.shown.map(({ id }) => id))}
      />
      {ticked && (
        <Dialog
          large
          title={t('table.columns')}
          onDismiss={() => setTicked(undefined)}
          actions={
            <>
              <Button
                variant="plain"
                label={t('table.usualColumns')}
                testID="columns-reset"
                onPress={() => choose(null)}
              />
              <Button label={t('table.done')} testID="columns-done" onPress={() => choose(ticked)} />
            </>
          }
        >
          <MultiChoiceField
            label={t('table.columnsShown')}
            options={choice.all
              .slice(1)
              .filter(({ always }) => !always)
              .map(({ id, label }) => ({ value: id, label }))}
            minWidth={200}
            value={ticked}
            onChange={setTicked}
            testID="column"
          />
        </Dialog>
      )}
    </>
  );
}
