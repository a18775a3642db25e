import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getEquipmentCopy, getEquipmentDetail, listAreaChoices, listCustomFields, type Register } from '@hei/register';
import { Button, EmptyState, QueryScreen, Screen } from '../../components';
import type { FieldValues } from '../../features/equipment/field-values';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { openTab } from '../../navigation/navigation-ref';
import type { RouteProps } from '../../navigation/routes.types';
import { EquipmentForm, type EquipmentFormData } from './EquipmentForm';

async function loadForm(
  register: Register,
  { equipmentId, copyOf }: { equipmentId?: string; copyOf?: string },
): Promise<EquipmentFormData & { copy?: FieldValues }> {
  const detail = equipmentId ? await getEquipmentDetail(register, equipmentId) : undefined;
  return {
    detail,
    copy: copyOf ? await getEquipmentCopy(register, copyOf) : undefined,
    areas: await listAreaChoices(register, detail?.equipment.areaId),
    customFields: await listCustomFields(register),
  };
}

export function EquipmentEditScreen({ route }: RouteProps<'EquipmentEdit'>): ReactElement {
  const { t } = useTranslation();
  const { equipmentId, copyOf, areaId, rfidUid, scanned } = route.params ?? {};
  const query = useRegisterQuery(loadForm, { equipmentId, copyOf });
  return (
    <QueryScreen title={t('equipment.title')} query={query}>
      {({ copy, ...data }) =>
        data.detail || data.areas.length > 0 ? (
          <EquipmentForm {...data} preset={copy ?? { areaId, rfidUid }} scanned={scanned} />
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
