import type { EquipmentSummary } from '@hei/register';
import type { ReactElement, ReactNode } from 'react';
import { dotted, ItemBadges, LinkRow, OpenIssueBadges, Row } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export interface DueRowProps {
  summary: EquipmentSummary;
  opens?: 'EquipmentDetail' | 'InspectionForm';
  /** In place of the due date and next grade. */
  children?: ReactNode;
  testID?: string;
}

/** An item in a card of rows. */
export function DueRow({ summary, opens = 'EquipmentDetail', children, testID }: DueRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { equipment, area, due } = summary;
  return (
    <LinkRow
      title={equipment.tagNo}
      subtitle={dotted(equipment.description, area?.name)}
      testID={testID}
      onPress={() => navigation.push(due ? opens : 'EquipmentDetail', { equipmentId: equipment.id })}
    >
      <Row gap="xs">
        {children}
        {children ? <OpenIssueBadges summary={summary} /> : <ItemBadges summary={summary} />}
      </Row>
    </LinkRow>
  );
}
