import { getTaggingRound, type EquipmentSummary, type TaggingRound } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Callout,
  Card,
  Columns,
  EmptyState,
  ProgressBar,
  QueryScreen,
  Row,
  Screen,
  Stack,
  Text,
  WorstFaultBadge,
} from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSteadyQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { LinkRefusal } from './LinkRefusal';
import { ReaderPanel } from './ReaderPanel';
import { RoundAreaList } from './RoundAreaList';
import { useLinkTag } from './useLinkTag';
import { useRoundSteps, type RoundStep, type RoundSteps } from './useRoundSteps';
import { useTagReader } from './useTagReader';

interface Props {
  round: TaggingRound;
  steps: RoundSteps;
}

function Progress({
  round: { inService, untagged },
  last,
}: {
  round: TaggingRound;
  last: RoundStep | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const counts = { done: inService - untagged, total: inService };
  return (
    <>
      <ProgressBar label={t('scan.round.progress', counts)} {...counts} testID="round-progress" />
      {last && (
        <Callout
          alert
          tone={last.link ? 'pass' : 'neutral'}
          title={t(last.link ? 'scan.link.done' : 'scan.round.skipped', { tagNo: last.equipment.tagNo })}
        />
      )}
    </>
  );
}

function UndoButton({ steps, onUndone }: { steps: RoundSteps; onUndone?(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="outlined"
      icon="arrow-undo"
      label={t('scan.round.undo')}
      disabled={!steps.last}
      testID="round-undo"
      onPress={() => steps.undo().then(onUndone)}
    />
  );
}

function NextItem({ round, steps, item: { equipment, worstFault } }: Props & { item: EquipmentSummary }): ReactElement {
  const { t } = useTranslation();
  const { link, problems, clearProblems } = useLinkTag();
  const reader = useTagReader({
    prompt: t('scan.promptFor', { tagNo: equipment.tagNo }),
    isContinuous: true,
    async onTag({ uid }) {
      const outcome = await link(equipment.id, uid);
      if (typeof outcome === 'object') steps.add({ equipment, link: outcome });
      if (outcome === 'declined') reader.nextTurn();
    },
  });

  function startAfresh(): void {
    clearProblems();
    reader.nextTurn();
  }

  function skip(): void {
    steps.add({ equipment });
    startAfresh();
  }

  return (
    <Screen
      title={t('scan.round.title')}
      subtitle={round.area.name}
      scrollRef={reader.scrollRef}
      footer={
        <Columns minWidth={120}>
          <UndoButton steps={steps} onUndone={startAfresh} />
          <Button
            variant="outlined"
            icon="play-skip-forward"
            label={t('scan.round.skip')}
            testID="round-skip"
            onPress={skip}
          />
        </Columns>
      }
    >
      {/* Beside a refusal, the last success would read as this tag's. */}
      <Progress round={round} last={problems.length > 0 ? undefined : steps.last} />
      <Card aria-live="polite">
        <Stack gap="xs">
          <Text variant="label" tone="secondary">
            {t('scan.round.next')}
          </Text>
          <Text variant="count" testID="round-next">
            {equipment.tagNo}
          </Text>
          {equipment.description !== '' && <Text>{equipment.description}</Text>}
          {worstFault && (
            <Row>
              <WorstFaultBadge severity={worstFault} />
            </Row>
          )}
        </Stack>
      </Card>
      <ReaderPanel reader={reader} submitLabel={t('scan.entry.link')}>
        <LinkRefusal problems={problems} />
      </ReaderPanel>
    </Screen>
  );
}

function Finished({ round, steps }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = round.untagged;
  return (
    <Screen title={t('scan.round.title')} subtitle={round.area.name} footer={<UndoButton steps={steps} />}>
      <Progress round={round} last={steps.last} />
      <EmptyState
        icon={count > 0 ? 'play-skip-forward' : 'checkmark-done'}
        tone={count > 0 ? 'warning' : 'pass'}
        title={count > 0 ? t('scan.round.leftOver', { count }) : t('scan.round.complete')}
      >
        {count > 0 && <Button label={t('scan.round.revisit', { count })} onPress={steps.revisitSkipped} />}
        <Button
          variant="outlined"
          label={t('scan.round.otherArea')}
          onPress={() => navigation.replace('TaggingRound')}
        />
      </EmptyState>
    </Screen>
  );
}

function Round({ areaId }: { areaId: string }): ReactElement {
  const { t } = useTranslation();
  const steps = useRoundSteps();
  const query = useSteadyQuery(getTaggingRound, areaId, steps.skippedIds);
  return (
    <QueryScreen title={t('scan.round.title')} query={query}>
      {(round) =>
        round.next ? (
          <NextItem round={round} steps={steps} item={round.next} />
        ) : (
          <Finished round={round} steps={steps} />
        )
      }
    </QueryScreen>
  );
}

export function TaggingRoundScreen({ route }: RouteProps<'TaggingRound'>): ReactElement {
  const areaId = route.params?.areaId;
  return areaId ? <Round key={areaId} areaId={areaId} /> : <RoundAreaList />;
}
