import { reviewInspections } from '@hei/register';
import { explanationSchema, noteText, t, type Review } from '@hei/shared';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Text, TextField } from '../../components';
import { FormDialog } from '../../components/FormDialog';
import { showToast } from '../../platform/toast';
import { useSignedForm } from '../people/useSignedForm';

const MAY_COMMENT = z.object({ note: noteText });
const MUST_COMMENT = z.object({ note: explanationSchema });

interface Props {
  inspectionIds: string[];
  outcome: Review['outcome'];
  onClose(isSaved: boolean): void;
}

export function ReviewDialog({ inspectionIds, outcome, onClose }: Props): ReactElement {
  const isSignOff = outcome === 'signed-off';
  const form = useSignedForm({
    initialValues: { note: '' },
    schema: isSignOff ? MAY_COMMENT : MUST_COMMENT,
    save: (register, { note }) => reviewInspections(register, inspectionIds, outcome, note),
    onSaved() {
      showToast(t(`review.outcome.${outcome}`));
      onClose(true);
    },
  });
  const action = t(`review.action.${outcome}`);
  return (
    <FormDialog
      title={isSignOff ? t('review.signOff', { count: inspectionIds.length }) : action}
      submitLabel={action}
      form={form}
      onDismiss={() => onClose(false)}
    >
      <Text>{t(`review.effect.${outcome}`)}</Text>
      <TextField multiline optional={isSignOff} label={t(`review.comment.${outcome}`)} {...form.field('note')} />
      {form.nameField}
    </FormDialog>
  );
}
