import { cancelCycle, type OpenCycle } from '@hei/register';
import { formatDay } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Card, ProgressBar, Text } from '../../../components';
import { StartRoundButton } from '../../../features/walk-round/StartRoundButton';
import { useCommand } from '../../../hooks/useCommand';
import { useConfirm } from '../../../hooks/useConfirm';
import { remainingPicks } from '../cycle-picks';
import { PickRows } from './PickRows';

interface Props {
  lotId: string;
  cycle: OpenCycle;
}

export function OpenCycleCard({ lotId, cycle }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const command = useCommand();
  const strandedPicks = cycle.strandedIds.length;
  const progress = { done: cycle.doneIds.length, total: cycle.pickIds.length };

  async function cancel(): Promise<void> {
    const agreed = await confirm({
      title: t('lots.detail.cancelTitle'),
      message: t('lots.detail.cancelMessage'),
      confirmLabel: t('lots.detail.cancel'),
      cancelLabel: t('lots.detail.keep'),
      destructive: true,
    });
    if (agreed) await command.run((register, options) => cancelCycle(register, lotId, options));
  }

  const cancelButton = (
    <Button
      variant={strandedPicks > 0 ? 'outlined' : 'plain'}
      tone="fail"
      label={t('lots.detail.cancel')}
      busy={command.pending}
      needs="manage-lots"
      testID="cancel-cycle"
      onPress={cancel}
    />
  );

  return (
    <Card title={t('lots.detail.openCycle', { day: formatDay(cycle.openedOn) })} testID="open-cycle">
      <ProgressBar label={t('lots.detail.progress', progress)} {...progress} />
      {cycle.failedIds.length > 0 && <Callout tone="warning" message={t('lots.detail.hasFailure')} />}
      {cycle.failedIds.length === 0 && strandedPicks === 0 && (
        <Text>
          {cycle.picks < cycle.members
            ? t('lots.detail.willSave', { count: cycle.saved, members: cycle.members })
            : t('lots.detail.savesNone')}
        </Text>
      )}
      {strandedPicks > 0 && (
        <Callout tone="fail" message={t('lots.detail.stranded', { count: strandedPicks })} testID="stranded">
          {cancelButton}
        </Callout>
      )}
      {remainingPicks(cycle).length > 0 && (
        <StartRoundButton
          variant="filled"
          name={t('walkRound.picksName', { day: formatDay(cycle.openedOn) })}
          items={{ ids: remainingPicks(cycle) }}
        />
      )}
      <PickRows title={t('lots.detail.cannotBeDone')} ids={cycle.strandedIds} testID="stranded-pick" />
      <PickRows title={t('lots.detail.toInspect')} ids={remainingPicks(cycle)} opens="InspectionForm" testID="pick" />
      <PickRows title={t('lots.detail.inspected')} ids={cycle.doneIds} results={cycle} />
      {strandedPicks === 0 && cancelButton}
    </Card>
  );
}
