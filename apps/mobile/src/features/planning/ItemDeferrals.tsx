import { endDeferral, getDeferrals } from '@hei/register';
import { authorAndSender, formatDay, t, type Deferral, type Due } from '@hei/shared';
import type { ReactElement, ReactNode } from 'react';
import { Button, Callout, dotted, Row, ShortList, Stack, Text } from '../../components';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { DeferButton } from './DeferButton';

function Grounds({ deferral }: { deferral: Deferral }): ReactElement {
  const { reason, precautions, dueGrade, dueOn, deferredOn, createdBy, sentBy } = deferral;
  return (
    <>
      <Text>{reason}</Text>
      <Text>{t('deferrals.withPrecautions', { precautions })}</Text>
      <Text variant="caption" tone="secondary">
        {t('deferrals.recorded', {
          grade: t(`terms.grade.${dueGrade}`),
          due: formatDay(dueOn),
          name: authorAndSender(createdBy, sentBy),
          day: formatDay(deferredOn),
        })}
      </Text>
    </>
  );
}

function Current({ deferral, children }: { deferral: Deferral; children?: ReactNode }): ReactElement {
  return (
    <Callout tone="warning" title={t('deferrals.badge', { day: formatDay(deferral.until) })} testID="deferral">
      <Grounds deferral={deferral} />
      {children}
    </Callout>
  );
}

/** Draws nothing unless the item is deferred today. */
export function DeferralNotice({ equipmentId }: { equipmentId: string }): ReactElement | undefined {
  const current = useRegisterQuery(getDeferrals, equipmentId).data?.current;
  return current && <Current deferral={current} />;
}

/** An item's deferral and its earlier ones, with the ways to make and end one. */
export function ItemDeferrals({
  equipmentId,
  due,
}: {
  equipmentId: string;
  due: Due | undefined;
}): ReactElement | null {
  const confirm = useConfirm();
  const { run, pending } = useCommand();
  const deferrals = useRegisterQuery(getDeferrals, equipmentId).data;
  if (!deferrals) return null;
  const { current, earlier } = deferrals;

  async function end({ id }: Deferral): Promise<void> {
    const question = { title: t('deferrals.end.title'), message: t('deferrals.end.message') };
    if (await confirm({ ...question, confirmLabel: t('deferrals.end.action') }))
      await run((register) => endDeferral(register, id));
  }

  return (
    <>
      {current && (
        <Current deferral={current}>
          <Row>
            <DeferButton ids={[equipmentId]} previous={current} />
            <Button
              variant="outlined"
              needs="defer-inspection"
              label={t('deferrals.end.action')}
              busy={pending}
              testID="end-deferral"
              onPress={() => end(current)}
            />
          </Row>
        </Current>
      )}
      {!current && due && due.status !== 'later' && (
        <Row>
          <DeferButton ids={[equipmentId]} />
        </Row>
      )}
      {earlier.length > 0 && (
        <ShortList limit={1}>
          {earlier.map((deferral) => (
            <Stack key={deferral.id} gap="xs" testID="earlier-deferral">
              <Text variant="label" tone="secondary">
                {dotted(
                  t('deferrals.earlier', { day: formatDay(deferral.until) }),
                  deferral.endedOn && t('deferrals.endedEarly', { day: formatDay(deferral.endedOn) }),
                )}
              </Text>
              <Grounds deferral={deferral} />
            </Stack>
          ))}
        </ShortList>
      )}
    </>
  );
}
