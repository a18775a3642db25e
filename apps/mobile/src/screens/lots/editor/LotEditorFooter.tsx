import type { LotReview } from '@hei/register';
import { sampleSize, t, type Problem } from '@hei/shared';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, ProblemsCallout, Text } from '../../../components';
import type { Form } from '../../../hooks/useForm';
import { useIsWide } from '../../../hooks/useIsWide';
import { SPACE } from '../../../theme';
import type { LotValues } from './useLotForm';
import { isViolation, ViolationsInBrief } from './ViolationsInBrief';

const LABELLED_FIELDS = ['name', 'siteId', 'samplePercent', 'intervalMonths'] as const;
const MOST_OF_WINDOW = 0.22;

/** The fields have usually scrolled out of view, so a problem here names its own. */
function labelled(problem: Problem): Problem {
  const name = LABELLED_FIELDS.find((field) => field === problem.field);
  if (!name) return problem;
  const message = name === 'siteId' ? t('validation.choose') : problem.message;
  return { ...problem, message: t('lots.editor.atField', { field: t(`lots.editor.${name}`), message }) };
}

function summaryOf({ activeMembers, takenFromOtherLots, problems, samplePercent, inheritsHold }: LotReview): string {
  const canSample = activeMembers > 0 && !problems.some(({ field }) => field === 'samplePercent');
  return [
    inheritsHold && t('lots.editor.held'),
    t('lots.editor.chosenMembers', { count: activeMembers }),
    canSample && t('lots.editor.picks', { size: sampleSize(activeMembers, samplePercent) }),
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
  const isWide = useIsWide();
  const refused = form.problems.filter(isViolation);
  const blocking = refused.length > 0 ? refused : (review?.problems.filter(isViolation) ?? []);
  const violations = blocking.length > 0 ? blocking : (review?.eligibility ?? []);
  const others = form.problems.filter((problem) => !isViolation(problem));
  return (
    <View style={[styles.footer, isWide && styles.wide]}>
      <View style={[styles.footer, isWide && styles.status]}>
        {others.length > 0 && (
          <ScrollView persistentScrollbar tabIndex={0} style={{ maxHeight: height * MOST_OF_WINDOW }}>
            <ProblemsCallout problems={others.map(labelled)} />
          </ScrollView>
        )}
        {violations.length > 0 && (
          <ViolationsInBrief
            problems={violations}
            blocksSave={blocking.length > 0}
            stoppedSaves={refused.length > 0 ? form.failures : 0}
          />
        )}
        {violations.length + others.length === 0 && (
          <Text
            variant="label"
            tone={review?.inheritsHold ? 'warning' : 'secondary'}
            aria-live="polite"
            testID="lot-summary"
          >
            {review && summaryOf(review)}
          </Text>
        )}
      </View>
      <Button label={t('common.save')} busy={form.pending} testID="save" style={styles.save} onPress={form.submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm },
  wide: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  status: { flex: 1 },
  save: { minWidth: 200 },
});
