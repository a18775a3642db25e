import { listEquipmentIds } from '@hei/register';
import type { WorkPackInput } from '@hei/shared';
import type { ReactElement, ReactNode } from 'react';
import { EquipmentBrowser, parseEquipmentFilter, Row, Screen } from '../../components';
import { ListActions } from '../../features/equipment/ListActions';
import { MakePackButton, SuggestedPack } from '../../features/planning/MakePackButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUrlFilter } from '../../hooks/useUrlFilter';

interface Props {
  title: string;
  subtitle?: string;
  ids: readonly string[];
  pack: Partial<WorkPackInput>;
  empty: ReactElement;
  testID: string;
  /** Goes above the list. */
  children: ReactNode;
}

/** Items that the forecast names. All that the filters leave, or a selection, can become a work pack. */
export function ForecastList({ ids, pack, empty, children, ...screen }: Props): ReactElement {
  const navigation = useAppNavigation();
  const filterState = useUrlFilter(parseEquipmentFilter);
  const makePack = ids.length > 0 && (
    <Row>
      <MakePackButton items={(register) => listEquipmentIds(register, { ...filterState[0], ids })} />
    </Row>
  );
  return (
    <SuggestedPack value={pack}>
      <Screen {...screen} scroll={false} width="sheet">
        <EquipmentBrowser
          scope={{ ids }}
          filterState={filterState}
          header={
            <>
              {children}
              {makePack}
            </>
          }
          empty={empty}
          Actions={ListActions}
          onPress={({ equipment }) => navigation.navigate('EquipmentDetail', { equipmentId: equipment.id })}
        />
      </Screen>
    </SuggestedPack>
  );
}
