import { formatDay, type Day } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Row } from '../../../components';

interface Props {
  /** Set when the answers were begun before today. */
  oldSince: Day | undefined;
  onStartAgain(): void;
}

export function DraftNotice({ oldSince, onStartAgain }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout
      tone={oldSince ? 'warning' : 'primary'}
      title={oldSince && t('inspection.form.oldTitle', { day: formatDay(oldSince) })}
      message={t(oldSince ? 'inspection.form.old' : 'inspection.form.restored')}
      testID="draft-restored"
    >
      <Row>
        <Button variant="outlined" label={t('inspection.form.startAgain')} onPress={onStartAgain} />
      </Row>
    </Callout>
  );
}
