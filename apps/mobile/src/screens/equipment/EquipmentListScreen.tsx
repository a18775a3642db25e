import type { ReactElement } from 'react';
import { getArea, getSite, type EquipmentFilter } from '@hei/register';
import { t } from '@hei/shared';
import { dotted, parseEquipmentFilter } from '../../components';
import { EquipmentListView } from '../../features/equipment/EquipmentListView';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useUrlFilter } from '../../hooks/useUrlFilter';

function titleOf({ due, suitability }: EquipmentFilter): string {
  if (due) return t(`equipmentList.due.${due}`);
  return suitability ? t(`equipmentList.suitability.${suitability}`) : t('equipment.title');
}

/** The list behind a count or a link. Its title follows the filters. */
export function EquipmentListScreen(): ReactElement {
  const [filter] = useUrlFilter(parseEquipmentFilter);
  const site = useRegisterQuery(getSite, filter.siteId ?? SKIP).data;
  const area = useRegisterQuery(getArea, filter.areaId ?? SKIP).data;
  return (
    <EquipmentListView
      title={titleOf(filter)}
      subtitle={dotted(site?.name, area?.name)}
      testID="equipment-list-screen"
    />
  );
}
