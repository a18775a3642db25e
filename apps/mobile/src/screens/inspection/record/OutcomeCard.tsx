import { generateSample, type InspectionDetail } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Card, Columns, Stack, Text } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCommand } from '../../../hooks/useCommand';

/** What follows Submit. */
export function OutcomeCard({ detail }: { detail: InspectionDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const command = useCommand();
  const { inspection, faults, due, sample } = detail;
  const picksLeft = sample?.picksLeft ?? 0;
  const mainAction = sample?.awaitsFullCycle ? 'full-cycle' : inspection.fromScan ? 'scan' : 'leave';

  async function openFullCycle(lotId: string): Promise<void> {
    if ((await command.run((register) => generateSample(register, lotId))).ok) navigation.popTo('Lot', { lotId });
  }

  const backToLot =
    picksLeft > 0 ? t('inspection.outcome.picksLeft', { count: picksLeft }) : t('inspection.outcome.backToLot');
  return (
    <Card testID="outcome">
      <Callout
        alert
        tone={inspection.result}
        title={
          inspection.result === 'pass'
            ? t('inspection.outcome.pass')
            : t('inspection.outcome.fail', { count: faults.raised.length })
        }
        message={sample?.isClean ? t('inspection.outcome.cycleClean') : undefined}
      />
      {due && (
        <Stack gap="xs">
          <Text variant="label" tone="secondary">
            {t('inspection.outcome.next')}
          </Text>
          <Text testID="next-due">{due.explanation}</Text>
        </Stack>
      )}
      {sample?.awaitsFullCycle && (
        <>
          <Callout
            tone="warning"
            title={t('inspection.outcome.sampleFailed', { lot: sample.lotName ?? t('lots.detail.title') })}
            message={t('inspection.outcome.recalled')}
          />
          <Button
            label={t('inspection.outcome.openFullCycle')}
            busy={command.pending}
            needs="manage-lots"
            testID="open-full-cycle"
            onPress={() => openFullCycle(sample.lotId)}
          />
        </>
      )}
      <Columns>
        <Button
          variant={mainAction === 'scan' ? 'filled' : 'outlined'}
          icon="scan"
          label={t('inspection.outcome.scanNext')}
          testID="scan-next"
          onPress={() => navigation.popTo('Scan')}
        />
        <Button
          variant={mainAction === 'leave' ? 'filled' : 'outlined'}
          label={sample ? backToLot : t('inspection.outcome.done')}
          testID="leave-inspection"
          onPress={() => (sample ? navigation.popTo('Lot', { lotId: sample.lotId }) : navigation.goBack())}
        />
      </Columns>
    </Card>
  );
}
