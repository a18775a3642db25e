import { t, type Problem } from '@hei/shared';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Tappable, Text } from '../../../components';
import { useConfirm } from '../../../hooks/useConfirm';
import { RADIUS, SPACE, useTheme } from '../../../theme';

const CODES = [
  'mixed-zones',
  'mixed-environments',
  'mixed-protection',
  'mixed-sites',
  'high-band',
  'movable',
  'unrated',
  'cycle-open',
] as const;

export const isViolation = (problem: Problem): boolean => CODES.some((code) => code === problem.code);

interface Props {
  problems: Problem[];
  /** False for a lot that became ineligible by itself, whose name and figures can still be saved. */
  blocksSave: boolean;
  /** Counts the saves that these have stopped. */
  stoppedSaves: number;
}

/** Names each broken rule and leaves the list its room. A tap, or a try at saving, gives the tag numbers. */
export function ViolationsInBrief({ problems, blocksSave, stoppedSaves }: Props): ReactElement {
  const confirm = useConfirm();
  const { tint } = useTheme().colors.fail;
  const violations = CODES.filter((code) => problems.some((problem) => problem.code === code))
    .map((code) => t(`lots.editor.violation.${code}`))
    .join(', ');
  const showDetails = (): unknown =>
    confirm({
      title: t(blocksSave ? 'lots.editor.blocked' : 'lots.detail.ineligible'),
      message: problems.map(({ message }) => message).join('\n\n'),
    });
  const explainStop = useEffectEvent(showDetails);
  useEffect(() => {
    if (stoppedSaves > 0) explainStop();
  }, [stoppedSaves]);
  return (
    <Tappable testID="violations" style={[styles.row, { backgroundColor: tint }]} onPress={showDetails}>
      <Icon name="alert-circle" tone="fail" />
      <Text aria-live="polite" variant="label" tone="fail" style={styles.words}>
        {t(blocksSave ? 'lots.editor.inBrief' : 'lots.editor.unfitInBrief', { violations })}
      </Text>
      <Text variant="label" tone="primary">
        {t('lots.editor.details')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.sm, borderRadius: RADIUS.control },
  words: { flex: 1 },
});
