import { getCompetence } from '@hei/register';
import { formatDay, t, type Day, type Grade } from '@hei/shared';
import type { ReactElement } from 'react';
import { Callout } from '../../components';
import { useSteadyQuery } from '../../hooks/useRegisterQuery';

interface Props {
  inspector: string;
  day: Day;
  grade: Grade;
}

/** Says nothing of a person with no qualification on record, since a site may keep those records elsewhere. */
export function CompetenceWarning({ inspector, day, grade }: Props): ReactElement | null {
  const { status, qualification } = useSteadyQuery(getCompetence, inspector, day, grade).data ?? {};
  if (!qualification || (status !== 'lapsed' && status !== 'out-of-scope')) return null;
  const { person, expiresOn, highestGrade } = qualification;
  const words = { person, day: formatDay(expiresOn), grade: t(`terms.grade.${highestGrade}`) };
  return (
    <Callout
      tone="warning"
      title={t(`competence.warning.${status}`, words)}
      message={t('competence.warning.stillSaves')}
      testID="competence-warning"
    />
  );
}
