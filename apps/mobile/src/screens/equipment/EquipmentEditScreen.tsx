import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getEquipmentDetail,
  listAreaChoices,
  type AreaChoice,
  type EquipmentDetail,
  type Register,
} from '@hei/register';
import { Button, EmptyState, QueryScreen, Screen } from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { openTab } from '../../navigation/navigation-ref';
import type { RouteProps } from '../../navigation/routes.types';
import { EquipmentForm } from './EquipmentForm';

async function loadForm(
  register: Register,
  equipmentId: string | undefined,
): Promise<{ detail: EquipmentDetail | undefined; areas: AreaChoice[] }> {
  const detail = equipmentId ? await getEquipmentDetail(register, equipmentId) : undefined;
  return { detail, areas: await listAreaChoices(register, detail?.equipment.areaId) };
}

export function EquipmentEditScreen({ route }: RouteProps<'EquipmentEdit'>): ReactElement {
  const { t } = useTranslation();
  const { equipmentId, areaId, rfidUid, scanned } = route.params ?? {};
  const query = useRegisterQuery(loadForm, equipmentId);
  return (
    <QueryScreen title={t('equipment.title')} query={query}>
      {({ detail, areas }) =>
        detail || areas.length > 0 ? (
          <EquipmentForm areas={areas} detail={detail} preset={{ areaId, rfidUid }} scanned={scanned} />
        ) : (
          <Screen title={t('equipment.form.new')}>
            <EmptyState
              icon="map-outline"
              title={t('equipment.form.noAreas.title')}
              message={t('equipment.form.noAreas.message')}
            >
              <Button label={t('equipment.form.toSites')} onPress={() => openTab('Home')} />
            </EmptyState>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
