import {
  getInspectionForm,
  getNextStop,
  getWalkRound,
  passOverStop,
  type InspectionFormData,
  type Register,
  type WalkRound,
} from '@hei/register';
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, QueryScreen } from '../../components';
import { nextStopRoute } from '../../features/walk-round/StartRoundButton';
import { RoundBar } from '../../features/walk-round/RoundBar';
import { useCommand } from '../../hooks/useCommand';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { InspectionForm } from './form/InspectionForm';

/** One query, so that the round's bar does not arrive late and move the checks under a finger. */
function loadForm(
  register: Register,
  equipmentId: string,
  inRound: boolean,
): Promise<[InspectionFormData, WalkRound | null]> {
  return Promise.all([getInspectionForm(register, equipmentId), inRound ? getWalkRound(register) : null]);
}

export function InspectionFormScreen({ route, navigation }: RouteProps<'InspectionForm'>): ReactElement {
  const { t } = useTranslation();
  const { run } = useCommand();
  const { equipmentId, scanned = false, inRound = false } = route.params;

  function replaceWith(name: string, params?: object): void {
    // Without a target it would replace whichever screen is on top by the time the save ends.
    navigation.dispatch({
      ...StackActions.replace(name, params),
      source: route.key,
      target: navigation.getState().key,
    });
  }

  function goToStop(id: string | undefined): void {
    const { name, params } = nextStopRoute(id);
    replaceWith(name, params);
  }

  async function goOn({ skip = false } = {}): Promise<void> {
    const outcome = await run(async (register) => {
      if (skip) await passOverStop(register, equipmentId, 'skipped');
      return getNextStop(register);
    });
    if (outcome.ok) goToStop(outcome.value);
  }

  return (
    <QueryScreen title={t('inspection.title')} query={useRegisterQuery(loadForm, equipmentId, inRound)}>
      {([data, round]) => (
        <InspectionForm
          key={`${equipmentId} ${data.owner} ${data.installationId}`}
          data={data}
          scanned={scanned}
          actions={
            <IconButton
              icon="scan"
              label={t('scan.title')}
              testID="form-scan"
              onPress={() => navigation.push('Scan')}
            />
          }
          onSubmitted={(inspectionId, nextStopId) =>
            round ? goToStop(nextStopId) : replaceWith('Inspection', { inspectionId, submitted: true })
          }
          onMissed={() => (round ? goOn() : navigation.goBack())}
          onSkip={round ? () => goOn({ skip: true }) : undefined}
        >
          {round && <RoundBar round={round} />}
        </InspectionForm>
      )}
    </QueryScreen>
  );
}
