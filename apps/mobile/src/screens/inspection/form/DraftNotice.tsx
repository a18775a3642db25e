import type { InspectionFormData } from '@hei/register';
import { formatDay, t, type Day, type InspectionInput } from '@hei/shared';
import type { ReactElement } from 'react';
import { Button, Callout, Row } from '../../../components';

/** Why the answers may no longer hold: they are of another day, or of the unit that was there before. */
export function whyStale(
  { detail: { draft }, installationId }: InspectionFormData,
  values: InspectionInput,
  today: Day,
): string | undefined {
  if (values.installationId !== installationId) return t('inspection.form.otherUnitTitle');
  if (draft?.id !== values.id || draft.startedOn >= today) return undefined;
  return t('inspection.form.oldTitle', { day: formatDay(draft.startedOn) });
}

export function DraftNotice({
  stale,
  onStartAgain,
}: {
  stale: string | undefined;
  onStartAgain(): void;
}): ReactElement {
  return (
    <Callout
      tone={stale ? 'warning' : 'primary'}
      title={stale}
      message={t(stale ? 'inspection.form.old' : 'inspection.form.restored')}
      testID="draft-restored"
    >
      <Row>
        <Button variant="outlined" label={t('inspection.form.startAgain')} onPress={onStartAgain} />
      </Row>
    </Callout>
  );
}
