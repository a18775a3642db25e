import { importWorkOrders, previewWorkOrders, type Sheet, type WorkOrderPlan } from '@hei/register';
import { t } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { Button, Card, ChoiceField, ProblemsCallout, ProgressBar, Screen, Text } from '../../components';
import { sign, SignatureField } from '../../features/people/Signature';
import { useCommand } from '../../hooks/useCommand';
import { openTab } from '../../navigation/navigation-ref';
import { pickFile } from '../../platform/files';
import { readSheets } from '../../platform/spreadsheet';
import { showToast } from '../../platform/toast';
import { WorkOrderPreview } from './WorkOrderPreview';

const DATE_ORDERS = (['day-first', 'month-first'] as const).map((value) => ({
  value,
  label: t(`workOrders.${value}`),
}));

interface Previewed {
  name: string;
  sheets: Sheet[];
  plan: WorkOrderPlan;
}

export function WorkOrderImportScreen(): ReactElement {
  const reading = useCommand({ inline: true });
  const loading = useCommand({ inline: true });
  const [author, setAuthor] = useState('');
  const nameProblem = loading.problems.find(({ field }) => field === 'author');
  const [file, setFile] = useState<Previewed>();
  const [done, setDone] = useState(0);

  async function pick(): Promise<void> {
    const picked = await pickFile();
    if (!picked) return;
    setFile(undefined);
    setDone(0);
    await reading.run(async (register) => {
      const sheets = await readSheets(picked);
      setFile({ name: picked.name, sheets, plan: await previewWorkOrders(register, sheets, undefined, setDone) });
    });
  }

  function previewAgain(shown: Previewed, dateOrder = shown.plan.dateOrder): void {
    void reading.run(async (register) =>
      setFile({ ...shown, plan: await previewWorkOrders(register, shown.sheets, dateOrder, setDone) }),
    );
  }

  async function load(shown: Previewed): Promise<void> {
    setDone(0);
    const { ok } = await loading.run(async (register) => {
      await sign(register, author);
      await importWorkOrders(register, shown.plan, setDone);
    });
    if (!ok) return previewAgain(shown);
    showToast(t('faults.updated', { count: shown.plan.changes.length }));
    openTab('Faults');
  }

  const count = file?.plan.changes.length ?? 0;
  return (
    <Screen
      title={t('workOrders.title')}
      subtitle={file?.name}
      testID="work-order-import"
      footer={
        file &&
        count > 0 && (
          <>
            <SignatureField value={author} onChange={setAuthor} error={nameProblem?.message} testID="field-author" />
            <Button
              label={t('workOrders.load', { count })}
              busy={loading.pending || reading.pending}
              testID="work-orders-load"
              onPress={() => load(file)}
            />
          </>
        )
      }
    >
      <ProblemsCallout
        problems={[...reading.problems, ...loading.problems].filter((problem) => problem !== nameProblem)}
        title={t('workOrders.notRead')}
      />
      {(reading.pending || loading.pending) && <ProgressBar label={t('workOrders.working')} done={done} total={1} />}
      {!file && (
        <Card>
          <Text>{t('workOrders.start')}</Text>
          <Text tone="secondary">{t('workOrders.effect')}</Text>
        </Card>
      )}
      {!!file?.plan.ambiguousDate && (
        <Card>
          <ChoiceField
            label={t('workOrders.dateOrder', { date: file.plan.ambiguousDate })}
            options={DATE_ORDERS}
            value={file.plan.dateOrder}
            testID="date-order"
            onChange={(order) => previewAgain(file, order)}
          />
        </Card>
      )}
      {file && (file.plan.dateOrder || !file.plan.ambiguousDate) && <WorkOrderPreview plan={file.plan} />}
      <Button
        variant={file ? 'outlined' : 'filled'}
        icon="document-outline"
        label={t(file ? 'workOrders.pickAnother' : 'workOrders.pick')}
        testID="work-orders-pick"
        onPress={pick}
      />
    </Screen>
  );
}
