import {
  endWalkRound,
  getNextStop,
  getWalkRound,
  listWalkStops,
  MAX_WALK_STOPS,
  revisitSkippedStops,
  type StopState,
  type WalkRound,
  type WalkStop,
} from '@hei/register';
import { formatDay } from '@hei/shared';
import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Callout,
  Choices,
  Columns,
  EmptyState,
  LinkRow,
  PagedList,
  ProgressBar,
  QueryScreen,
  RowsCard,
  Screen,
  Stack,
} from '../../components';
import { WorstFaultBadge } from '../../components/equipment/ItemBadges';
import { DeferredBadge } from '../../components/StatusBadges';
import { progressOf, STOP_LOOKS, stopLook } from '../../features/walk-round/RoundBar';
import { nextStopRoute } from '../../features/walk-round/StartRoundButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useToday } from '../../hooks/useToday';
import { openTab } from '../../navigation/navigation-ref';

function Summary({ round }: { round: WalkRound }): ReactElement {
  const { t } = useTranslation();
  const { pass = 0, fail = 0, missed = 0, skipped = 0, 'not-counted': notCounted = 0 } = round.counts;
  if (round.next) return <ProgressBar label={t('walkRound.progress', progressOf(round))} {...progressOf(round)} />;
  const stillDue = missed + skipped + notCounted;
  const sentences = [
    t('walkRound.inspected', { done: pass + fail, total: round.total }),
    fail > 0 && t('walkRound.failed', { count: fail }),
    stillDue > 0 && t('walkRound.stillDue', { count: stillDue }),
  ];
  return (
    <Callout
      alert
      tone={fail + stillDue > 0 ? 'warning' : 'pass'}
      title={t('walkRound.finished')}
      message={sentences.filter(Boolean).join(' ')}
      testID="round-summary"
    />
  );
}

function StopRow({ stop }: { stop: WalkStop }): ReactElement {
  const { equipmentId, tagNo, description, state, inspectionId, deferredUntil } = stop;
  const today = useToday();
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowsCard>
      <LinkRow
        title={tagNo}
        subtitle={description}
        testID={`stop-${tagNo}`}
        onPress={() =>
          inspectionId
            ? navigation.navigate('Inspection', { inspectionId, submitted: true })
            : navigation.replace('InspectionForm', { equipmentId, inRound: true })
        }
      >
        <Badge {...stopLook(stop)} label={t(`walkRound.state.${state}`)} />
        {stop.worstFault && <WorstFaultBadge severity={stop.worstFault} />}
        {deferredUntil && deferredUntil >= today && <DeferredBadge until={deferredUntil} />}
      </LinkRow>
    </RowsCard>
  );
}

function RoundButtons({ round }: { round: WalkRound }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { run } = useCommand();
  const { skipped = 0 } = round.counts;
  const canGoOn = round.waiting + skipped > 0;

  const goOn = (): Promise<unknown> =>
    run(async (register) => {
      if (!round.next) await revisitSkippedStops(register);
      const { name, params } = nextStopRoute(await getNextStop(register));
      navigation.dispatch(StackActions.replace(name, params));
    });

  async function end(): Promise<void> {
    const question = {
      title: t('walkRound.replaceTitle'),
      message: t('walkRound.left', { name: round.name, count: round.waiting + skipped }),
      confirmLabel: t('walkRound.end'),
    };
    if (round.next && !(await confirm(question))) return;
    if ((await run(endWalkRound)).ok) navigation.goBack();
  }

  return (
    <Columns minWidth={150}>
      <Button
        variant={canGoOn ? 'outlined' : 'filled'}
        label={t(canGoOn ? 'walkRound.end' : 'walkRound.close')}
        testID="end-round"
        onPress={end}
      />
      {canGoOn && (
        <Button label={t(round.next ? 'walkRound.resume' : 'walkRound.revisit')} testID="resume-round" onPress={goOn} />
      )}
    </Columns>
  );
}

function Overview({ round }: { round: WalkRound }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState<StopState | null>(null);
  const stops = usePagedQuery(listWalkStops, shown);
  const options = (Object.keys(STOP_LOOKS) as StopState[]).flatMap((value) => {
    const count = round.counts[value];
    return count ? { value, label: t('walkRound.counted', { state: t(`walkRound.state.${value}`), count }) } : [];
  });
  return (
    <Screen
      title={t('walkRound.named', { name: round.name })}
      subtitle={t('walkRound.started', { day: formatDay(round.startedOn) })}
      scroll={false}
      width="reading"
      testID="walk-round"
      footer={<RoundButtons round={round} />}
    >
      <PagedList
        query={stops}
        keyOf={({ equipmentId }) => equipmentId}
        header={
          <Stack>
            <Summary round={round} />
            {round.isCut && <Callout message={t('walkRound.cut', { max: MAX_WALK_STOPS })} />}
            <Choices<StopState | null>
              label={t('walkRound.show')}
              options={[{ value: null, label: t('walkRound.all') }, ...options]}
              value={shown}
              testID="stops"
              onChange={setShown}
            />
          </Stack>
        }
        renderItem={(stop) => <StopRow stop={stop} />}
        empty={<EmptyState icon="walk" title={t('walkRound.noStops')} />}
      />
    </Screen>
  );
}

export function WalkRoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('walkRound.title')} query={useRegisterQuery(getWalkRound)}>
      {(round) =>
        round ? (
          <Overview round={round} />
        ) : (
          <Screen title={t('walkRound.title')}>
            <EmptyState icon="walk" title={t('walkRound.none')} message={t('walkRound.noneHint')}>
              <Button label={t('walkRound.openList')} onPress={() => openTab('Equipment')} />
            </EmptyState>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
