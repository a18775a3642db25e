import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasChanges, openQuestions } from '@hei/register';
import { Button, LoadingState, ProblemsCallout, ProgressBar, Screen } from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { ImportDone } from './ImportDone';
import { ImportPreview } from './ImportPreview';
import { ImportStart } from './ImportStart';
import { useImport, type Importer } from './useImport';

function Footer({ plan, work, problems = [], load }: Importer): ReactElement | null {
  const { t } = useTranslation();
  if (work)
    return (
      <ProgressBar label={t(`importScreen.step.${work.step}`)} done={work.done} total={1} testID="import-progress" />
    );
  if (!plan) return null;

  const { create, update, refused } = plan.counts;
  const count = create + update;
  const open = openQuestions(plan).length;
  const loadLabel =
    count === 0
      ? t('importScreen.loadAreas')
      : t(refused > 0 ? 'importScreen.loadRest' : 'importScreen.load', { count });
  const label =
    open > 0
      ? t('importScreen.answerFirst', { count: open })
      : hasChanges(plan)
        ? loadLabel
        : t('importScreen.nothingToLoad');
  return (
    <>
      <ProblemsCallout problems={problems} title={t('importScreen.notLoaded')} />
      <Button label={label} disabled={open > 0 || !hasChanges(plan)} onPress={load} testID="import-load" />
    </>
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const importer = useImport();
  const { file, plan, work, isLoaded, problems = [], actions } = importer;
  const { pick } = actions;
  const hasChoices = file && (file.choices.columns !== undefined || Object.keys(file.choices.answers).length > 0);
  useLeaveGuard(Boolean(hasChoices) && !isLoaded);

  function content(): ReactElement {
    if (plan && isLoaded) return <ImportDone plan={plan} onPick={pick} />;
    if (plan && file) return <ImportPreview plan={plan} file={file} step={work?.step} actions={actions} />;
    if (work) return <LoadingState message={t('importScreen.step.reading')} />;
    return <ImportStart problems={problems} onPick={pick} />;
  }

  return (
    <Screen
      title={t('importScreen.title')}
      subtitle={file?.picked.name}
      footer={file && !isLoaded ? <Footer {...importer} /> : undefined}
      testID="import-screen"
    >
      {content()}
    </Screen>
  );
}
