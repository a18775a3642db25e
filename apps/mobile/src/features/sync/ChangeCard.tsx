import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { discardChange, retryChange, type ChangeSummary } from '@hei/register';
import { formatInstant } from '@hei/shared';
import { Button, Callout, Card, Row, Stack, Text } from '../../components';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { ApproveButton } from '../people/ApproveButton';

function Rejection({ change: { id, label, reason, isOthersWork } }: { change: ChangeSummary }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, pending } = useCommand();

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t('sync.discard.title'),
      message: t('sync.discard.message', { label }),
      confirmLabel: t('sync.discard.action'),
      destructive: true,
    });
    if (agreed) await run((register) => discardChange(register, id));
  }

  return (
    <>
      <Callout tone="fail" message={reason} />
      <Row>
        <Button
          icon="refresh"
          label={t('sync.retry')}
          busy={pending}
          testID="retry-change"
          onPress={() => void run((register) => retryChange(register, id))}
        />
        {isOthersWork && <ApproveButton changeId={id} />}
        <Button
          variant="plain"
          tone="fail"
          label={t('sync.discard.action')}
          needs={isOthersWork ? 'approve-work' : undefined}
          testID="discard-change"
          onPress={() => void discard()}
        />
      </Row>
    </>
  );
}

export function ChangeCard({ change }: { change: ChangeSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="change">
      <Stack gap="xs">
        <Text variant="strong">{change.label}</Text>
        <Text variant="caption" tone="secondary">
          {t('sync.byAt', { by: change.author, at: formatInstant(change.createdAt) })}
        </Text>
      </Stack>
      {change.reason !== undefined && <Rejection change={change} />}
    </Card>
  );
}
