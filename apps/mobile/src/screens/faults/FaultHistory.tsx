import { happeningsOf, t, whatHappened, whoAndWhen, type Happening, type TrackedFault } from '@hei/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconCircle, Text, type IconName } from '../../components';
import { Photos } from '../../features/photos/Photos';
import { SPACE, useTheme, type Tone } from '../../theme';

const LOOKS: Record<Happening['kind'], [IconName, Tone]> = {
  raised: ['warning', 'fail'],
  confirmed: ['warning', 'fail'],
  'recheck-failed': ['close', 'fail'],
  reopened: ['refresh', 'fail'],
  upgraded: ['arrow-up', 'fail'],
  downgraded: ['arrow-down', 'warning'],
  extended: ['calendar', 'warning'],
  'safeguard-lifted': ['flash', 'warning'],
  'made-safe': ['shield', 'primary'],
  repaired: ['construct', 'primary'],
  'recheck-passed': ['checkmark', 'pass'],
  closed: ['checkmark-done', 'pass'],
  replaced: ['swap-horizontal', 'pass'],
  commented: ['chatbubble', 'neutral'],
  assigned: ['person', 'neutral'],
  'work-order': ['document-text', 'neutral'],
  withdrawn: ['remove-circle', 'neutral'],
  kept: ['bookmark', 'neutral'],
  'set-aside': ['pause', 'neutral'],
  retired: ['archive', 'neutral'],
};

function Entry({ happening, isLast }: { happening: Happening; isLast: boolean }): ReactElement {
  const { colors } = useTheme();
  const [icon, tone] = LOOKS[happening.kind];
  return (
    <View role="listitem" style={styles.entry} testID="fault-event">
      <View style={styles.rail}>
        <IconCircle name={icon} tone={tone} size={32} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </View>
      <View style={[styles.words, !isLast && styles.spaced]}>
        <Text variant="strong">{whatHappened(happening)}</Text>
        <Text variant="caption" tone="secondary">
          {whoAndWhen(happening)}
        </Text>
        {!!happening.note && <Text selectable>{happening.note}</Text>}
        <Photos hashes={happening.photos} />
      </View>
    </View>
  );
}

/** Newest first. */
export function FaultHistory({ fault, action }: { fault: TrackedFault; action: ReactNode }): ReactElement {
  return (
    <Card title={t('faults.detail.history')} action={action} testID="fault-history">
      <View role="list">
        {happeningsOf(fault)
          .reverse()
          .map((happening) => (
            <Entry key={happening.id} happening={happening} isLast={happening.kind === 'raised'} />
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: SPACE.xs },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: SPACE.lg },
});
