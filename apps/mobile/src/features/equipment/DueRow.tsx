import type { EquipmentSummary } from '@hei/register';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, dotted, DueBadge, LinkRow, Row } from '../../components';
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
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { equipment, area, due, hasHighFault } = summary;
  return (
    <LinkRow
      title={equipment.tagNo}
      subtitle={dotted(equipment.description, area?.name)}
      testID={testID}
      onPress={() => navigation.push(due ? opens : 'EquipmentDetail', { equipmentId: equipment.id })}
    >
      {children ?? (
        <Row gap="xs">
          <DueBadge due={due} />
          {due && <Badge tone="primary" label={t(`terms.grade.${due.nextGrade}`)} />}
          {hasHighFault && <Badge tone="fail" icon="warning" label={t('equipment.highFault')} />}
        </Row>
      )}
    </LinkRow>
  );
}
