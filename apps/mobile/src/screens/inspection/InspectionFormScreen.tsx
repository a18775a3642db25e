import { getAuthor, getEquipmentDetail, type EquipmentDetail, type Register } from '@hei/register';
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { InspectionForm } from './form/InspectionForm';

function loadForm(register: Register, equipmentId: string): Promise<[EquipmentDetail, string]> {
  return Promise.all([getEquipmentDetail(register, equipmentId), getAuthor(register)]);
}

export function InspectionFormScreen({ route, navigation }: RouteProps<'InspectionForm'>): ReactElement {
  const { t } = useTranslation();
  const { equipmentId, scanned = false } = route.params;

  function showOutcome(inspectionId: string): void {
    const replace = StackActions.replace('Inspection', { inspectionId, submitted: true });
    // Without a target it would replace whichever screen is on top by the time the save ends.
    navigation.dispatch({ ...replace, source: route.key, target: navigation.getState().key });
  }

  return (
    <QueryScreen title={t('inspection.title')} query={useRegisterQuery(loadForm, equipmentId)}>
      {([detail, author]) => (
        <InspectionForm key={equipmentId} detail={detail} author={author} scanned={scanned} onSubmitted={showOutcome} />
      )}
    </QueryScreen>
  );
}
