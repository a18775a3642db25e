import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPlan } from '@hei/register';
import { Button, Callout } from '../../components';
import { openTab } from '../../navigation/navigation-ref';
import { ImportCounts } from './ImportCounts';
import { RowMessages } from './RowMessages';

export function ImportDone({ plan, onPick }: { plan: ImportPlan; onPick(): void }): ReactElement {
  const { t } = useTranslation();
  const count = plan.counts.create + plan.counts.update;
  return (
    <>
      <Callout alert tone="pass" title={t('importScreen.done', { count })} testID="import-done" />
      <ImportCounts plan={plan} />
      <RowMessages plan={plan} />
      <Button label={t('importScreen.seeDue')} onPress={() => openTab('Home')} testID="import-home" />
      <Button variant="outlined" label={t('importScreen.pickAnother')} onPress={onPick} testID="import-pick" />
    </>
  );
}
