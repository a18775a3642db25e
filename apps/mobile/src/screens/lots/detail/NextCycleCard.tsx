import { generateSample, type LotDetail } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../../../components';
import { useCommand } from '../../../hooks/useCommand';
import { showToast } from '../../../platform/toast';

export function NextCycleCard({ detail }: { detail: LotDetail }): ReactElement {
  const { t } = useTranslation();
  const command = useCommand();
  const { lot, nothingDue, eligibility, followsFailedSample, nextSampleSize: size, activeMembers: members } = detail;

  async function generate(): Promise<void> {
    const outcome = await command.run((register) => generateSample(register, lot.id));
    if (outcome.ok) showToast(t('lots.detail.generated', { count: outcome.value.length }));
  }

  return (
    <Card title={t('lots.detail.nextCycle')} testID="next-cycle">
      {members > 0 && (
        <Text>{size < members ? t('lots.detail.willPick', { size, members }) : t('lots.detail.willPickAll')}</Text>
      )}
      {nothingDue && <Text variant="strong">{nothingDue.message}</Text>}
      <Button
        icon="list"
        label={t(followsFailedSample ? 'inspection.outcome.openFullCycle' : 'lots.detail.generate')}
        disabled={nothingDue !== undefined || eligibility.length > 0}
        busy={command.pending}
        needs="manage-lots"
        testID="generate-sample"
        onPress={generate}
      />
    </Card>
  );
}
