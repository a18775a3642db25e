import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getArea, getSite } from '@hei/register';
import { dotted } from '../../components';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { EquipmentListView } from '../../features/equipment/EquipmentListView';

export function EquipmentListScreen({ navigation, route }: RouteProps<'EquipmentList'>): ReactElement {
  const { t } = useTranslation();
  const { due, lotId, siteId, areaId } = route.params ?? {};
  const site = useRegisterQuery(getSite, siteId ?? SKIP).data;
  const area = useRegisterQuery(getArea, areaId ?? SKIP).data;
  return (
    <EquipmentListView
      title={due ? t(`equipment.dueStatus.${due}`) : t('equipment.title')}
      subtitle={dotted(site?.name, area?.name)}
      testID="equipment-list-screen"
      scope={{ siteId, areaId }}
      initialFilter={{ due, lotId }}
      // The title and the address follow the filters that they name.
      onFilterChange={(filter) => {
        const next = {
          due: filter.due === 'removed' || filter.due === 'not-installed' ? undefined : filter.due,
          lotId: filter.lotId,
        };
        if (next.due !== due || next.lotId !== lotId) navigation.setParams(next);
      }}
    />
  );
}
