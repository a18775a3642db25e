import type { EquipmentSummary } from '@hei/register';
import type { ReactElement } from 'react';
import { dotted, ItemBadges, LinkRow, Row, RowsCard } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Tag numbers repeat between sites, so an item is always shown with its place. */
export function describeItem({ equipment, siteName, area }: EquipmentSummary): string {
  return dotted(equipment.description, siteName, area?.name);
}

/** Links to the equipment that holds a tag. */
export function HolderRows({ holders, scanned }: { holders: EquipmentSummary[]; scanned?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowsCard>
      {holders.map((holder) => (
        <LinkRow
          key={holder.equipment.id}
          title={holder.equipment.tagNo}
          subtitle={describeItem(holder)}
          testID="tag-holder"
          onPress={() => navigation.push('EquipmentDetail', { equipmentId: holder.equipment.id, scanned })}
        >
          <Row gap="xs">
            <ItemBadges summary={holder} />
          </Row>
        </LinkRow>
      ))}
    </RowsCard>
  );
}
