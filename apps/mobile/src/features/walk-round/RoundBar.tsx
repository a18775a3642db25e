import { getWalkRound, type StopState, type WalkRound, type WalkStop } from '@hei/register';
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, dotted, Icon, LinkRow, ProgressBar, RowsCard, Stack, type IconName } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { SPACE, type Tone } from '../../theme';
import { nextStopRoute } from './StartRoundButton';

/** In the order of the summary: what needs attention first. */
export const STOP_LOOKS: Record<StopState, { tone: Tone; icon: IconName }> = {
  waiting: { tone: 'primary', icon: 'ellipse-outline' },
  fail: { tone: 'fail', icon: 'close-circle' },
  'not-counted': { tone: 'warning', icon: 'warning' },
  missed: { tone: 'warning', icon: 'ban' },
  skipped: { tone: 'neutral', icon: 'play-skip-forward' },
  pass: { tone: 'pass', icon: 'checkmark-circle' },
  'not-due': { tone: 'neutral', icon: 'remove-circle-outline' },
};

/** An item with an open fault is not green, even though it passed. */
export function stopLook({ state, worstFault }: WalkStop): (typeof STOP_LOOKS)[StopState] {
  return state === 'pass' && worstFault ? { ...STOP_LOOKS.pass, tone: 'neutral' } : STOP_LOOKS[state];
}

export const progressOf = ({ total, waiting }: WalkRound): { done: number; total: number } => ({
  done: total - waiting,
  total,
});

/** Above each form of a round: how far it has got, and what came of the item before. */
export function RoundBar({ round }: { round: WalkRound }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { last } = round;
  return (
    <Card testID="round-bar" style={styles.bar} onPress={() => navigation.replace('WalkRound')}>
      <Stack gap="sm" style={styles.progress}>
        <ProgressBar label={t('walkRound.inForm', progressOf(round))} {...progressOf(round)} />
        {last && (
          <Badge
            {...stopLook(last)}
            label={t('walkRound.last', { tagNo: last.tagNo, state: t(`walkRound.state.${last.state}`) })}
            testID="last-stop"
          />
        )}
      </Stack>
      <Icon name="list" tone="primary" />
    </Card>
  );
}

/** Home's way back into a round. With none it draws nothing. */
export function ContinueRoundCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const round = useRegisterQuery(getWalkRound).data;
  if (!round) return null;
  const { name, params } = nextStopRoute(round.next?.equipmentId);
  return (
    <RowsCard>
      <LinkRow
        icon="walk"
        title={t(round.next ? 'walkRound.resume' : 'walkRound.finished')}
        subtitle={dotted(round.name, t('walkRound.progress', progressOf(round)))}
        testID="continue-round"
        onPress={() => navigation.dispatch(StackActions.push(name, params))}
      />
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.md },
  progress: { flex: 1 },
});
