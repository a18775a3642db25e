import type { LotReview } from '@hei/register';
import { sampleSize, t, type Problem } from '@hei/shared';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Button, ProblemsCallout, Text } from '../../../components';
import type { Form } from '../../../hooks/useForm';
import type { LotValues } from './useLotForm';

const LABELLED_FIELDS = ['name', 'siteId', 'samplePercent', 'intervalMonths'] as const;
const MOST_OF_WINDOW = 0.22;

/** The fields have usually scrolled out of view, so a problem here names its own. */
function labelled(problem: Problem): Problem {
  const name = LABELLED_FIELDS.find((field) => field === problem.field);
  if (!name) return problem;
  const message = name === 'siteId' ? t('validation.choose') : problem.message;
  return { ...problem, message: t('lots.editor.atField', { field: t(`lots.editor.${name}`), message }) };
}

function summaryOf({ activeMembers, takenFromOtherLots, problems }: LotReview, percent: string): string {
  const canSample = activeMembers > 0 && !problems.some(({ field }) => field === 'samplePercent');
  return [
    t('lots.editor.chosenMembers', { count: activeMembers }),
    canSample && t('lots.editor.picks', { size: sampleSize(activeMembers, Number(percent)) }),
    takenFromOtherLots > 0 && t('lots.editor.taken', { count: takenFromOtherLots }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Violations show here as members are ticked, where they cannot push the list about under a finger. */
export function LotEditorFooter({
  form,
  review,
}: {
  form: Form<LotValues>;
  review: LotReview | undefined;
}): ReactElement {
  const { height } = useWindowDimensions();
  const live = review?.problems.filter(({ field }) => field === 'memberIds') ?? [];
  const problems = [...form.problems, ...live].map(labelled);
  const title = t(form.problems.length > 0 ? 'common.notSaved' : 'lots.editor.blocked');
  return (
    <>
      {problems.length > 0 && (
        <ScrollView persistentScrollbar tabIndex={0} style={{ maxHeight: height * MOST_OF_WINDOW }}>
          <ProblemsCallout title={title} problems={problems} />
        </ScrollView>
      )}
      {review && problems.length === 0 && (
        <Text variant="label" tone="secondary" testID="lot-summary">
          {summaryOf(review, form.values.samplePercent)}
        </Text>
      )}
      <Button label={t('common.save')} busy={form.pending} testID="save" onPress={form.submit} />
    </>
  );
}
