import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getEquipmentDetail } from '@hei/register';
import {
  Button,
  Columns,
  Deferred,
  EditHistory,
  IconButton,
  QueryScreen,
  Screen,
  Stack,
  TutorialTarget,
} from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { ItemConflicts } from '../../features/sync/ItemConflicts';
import { MissedVisitNotice } from '../../features/inspection/MissedVisits';
import { RfidCard } from '../../features/tags/RfidCard';
import { EquipmentFacts } from './EquipmentFacts';
import { InspectionHistory } from './InspectionHistory';
import { ItemActions } from './ItemActions';
import { NextInspectionCard } from './NextInspectionCard';
import { OpenFaultsCard } from './OpenFaultsCard';
import { SuitabilityCallout } from '../../features/equipment/SuitabilityCallout';
import { SavePdfButton } from '../../features/documents/SavePdfButton';
import { BringBackButton, ItemDocuments } from '../../features/audit/ItemRecords';

export function EquipmentDetailScreen({ navigation, route }: RouteProps<'EquipmentDetail'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { equipmentId } = route.params;
  const query = useRegisterQuery(getEquipmentDetail, equipmentId);

  const edit = {
    icon: 'create-outline',
    label: t('common.edit'),
    needs: 'edit-equipment',
    testID: 'edit-equipment',
    onPress: () => navigation.navigate('EquipmentEdit', { equipmentId }),
  } as const;
  return (
    <QueryScreen title={t('equipment.title')} query={query}>
      {(detail) => {
        const { equipment, due, draft } = detail;
        const inspect = due && (
          <TutorialTarget name="inspect">
            <Button
              icon="clipboard-outline"
              label={t(draft ? 'equipment.detail.resume' : 'equipment.detail.inspect')}
              needs="inspect"
              testID="inspect"
              onPress={() => navigation.navigate('InspectionForm', route.params)}
            />
          </TutorialTarget>
        );
        const actions = !equipment.deleted && <ItemActions equipment={equipment} />;
        return (
          <Screen
            title={equipment.tagNo}
            subtitle={equipment.description}
            width="table"
            testID="equipment-detail-screen"
            actions={
              <>
                {/* A phone's header must leave room for a long tag number. */}
                {!equipment.deleted && (isWide ? <Button variant="outlined" {...edit} /> : <IconButton {...edit} />)}
                <BringBackButton equipment={equipment} />
                <SavePdfButton kind="dossier" id={equipmentId} />
                {isWide && inspect}
              </>
            }
            footer={!isWide && inspect}
          >
            <Columns minWidth={380}>
              <Stack>
                <ItemConflicts equipmentId={equipmentId} />
                <TutorialTarget name="schedule">
                  <NextInspectionCard detail={detail} />
                </TutorialTarget>
                <MissedVisitNotice equipmentId={equipmentId} />
                {due && (
                  <SuitabilityCallout
                    item={equipment}
                    area={detail.area}
                    suitability={detail.suitability}
                    onAssess={() => navigation.navigate('Verdict', { equipmentId })}
                    testID="suitability"
                  />
                )}
                <OpenFaultsCard detail={detail} />
                <InspectionHistory detail={detail} />
                {isWide && <Deferred>{actions}</Deferred>}
              </Stack>
              <Deferred>
                <Stack>
                  <EquipmentFacts detail={detail} />
                  <ItemDocuments equipment={equipment} />
                  {!equipment.deleted && <RfidCard equipment={equipment} />}
                  {!isWide && actions}
                  <EditHistory record={equipment} />
                </Stack>
              </Deferred>
            </Columns>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
