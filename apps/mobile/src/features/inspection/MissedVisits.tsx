import { countMissedItems, getMissedVisit, passOverStop, recordNoAccess } from '@hei/register';
import {
  authorAndSender,
  formatDay,
  MISSED_VISIT_REASONS,
  missedVisitSchema,
  t,
  type Equipment,
  type MissedVisit,
} from '@hei/shared';
import type { ReactElement } from 'react';
import { Callout, ChoiceField, dotted, LinkRow, RowsCard, TextField } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { FormDialog } from '../../components/FormDialog';
import { useSignedForm } from '../people/useSignedForm';

export const MISSED_REASON_OPTIONS = MISSED_VISIT_REASONS.map((value) => ({
  value,
  label: t(`fieldWork.missed.reasons.${value}`),
}));

interface DialogProps {
  equipment: Equipment;
  onSaved(): void;
  onDismiss(): void;
}

export function CouldNotInspectDialog({ equipment: { id, tagNo }, onSaved, onDismiss }: DialogProps): ReactElement {
  const form = useSignedForm({
    initialValues: { reason: undefined as MissedVisit['reason'] | undefined, note: '' },
    schema: missedVisitSchema.pick({ reason: true, note: true }),
    async save(register, input) {
      await recordNoAccess(register, { ...input, equipmentId: id });
      await passOverStop(register, id, 'missed');
    },
    onSaved,
  });
  return (
    <FormDialog title={t('fieldWork.missed.titleFor', { tagNo })} form={form} onDismiss={onDismiss}>
      <ChoiceField
        label={t('fieldWork.missed.reason')}
        hint={t('fieldWork.missed.effect')}
        options={MISSED_REASON_OPTIONS}
        minWidth={200}
        {...form.field('reason')}
      />
      <TextField optional multiline label={t('inspection.form.note')} {...form.field('note')} />
      {form.nameField}
    </FormDialog>
  );
}

/** Draws nothing unless the last try at this item failed. */
export function MissedVisitNotice({ equipmentId }: { equipmentId: string }): ReactElement | null {
  const visit = useRegisterQuery(getMissedVisit, equipmentId).data;
  if (!visit) return null;
  return (
    <Callout
      tone="warning"
      title={t('fieldWork.missed.on', { day: formatDay(visit.on) })}
      message={dotted(
        t(`fieldWork.missed.reasons.${visit.reason}`),
        visit.note,
        authorAndSender(visit.createdBy, visit.sentBy),
      )}
      testID="missed-visit"
    />
  );
}

/** Home's way to the list. Draws nothing while that is empty. */
export function MissedItemsLink(): ReactElement | null {
  const navigation = useAppNavigation();
  const count = useRegisterQuery(countMissedItems).data;
  if (!count) return null;
  return (
    <RowsCard>
      <LinkRow
        icon="ban"
        tone="warning"
        title={t('fieldWork.missed.title')}
        subtitle={t('fieldWork.missed.count', { count })}
        testID="home-missed"
        onPress={() => navigation.navigate('MissedItems')}
      />
    </RowsCard>
  );
}
