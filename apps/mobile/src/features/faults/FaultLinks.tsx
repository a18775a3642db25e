import { t, type TrackedFault } from '@hei/shared';
import type { ReactElement } from 'react';
import { Button, LinkRow } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { FaultBadges } from './FaultBadges';

export function FaultRow({
  fault,
  title = fault.title,
  testID,
}: {
  fault: TrackedFault;
  title?: string;
  testID: string;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <LinkRow
      title={title}
      subtitle={fault.note}
      testID={testID}
      onPress={() => navigation.push('Fault', { faultId: fault.id })}
    >
      <FaultBadges fault={fault} />
    </LinkRow>
  );
}

export function RaiseFaultButton({
  equipmentId,
  variant = 'outlined',
}: {
  equipmentId: string;
  variant?: 'outlined' | 'plain';
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      variant={variant}
      icon="warning-outline"
      label={t('faults.raise.title')}
      needs="raise-fault"
      testID="raise-fault"
      onPress={() => navigation.navigate('RaiseFault', { equipmentId })}
    />
  );
}
