import type { ReactElement } from 'react';
import type { EquipmentDetail } from '@hei/register';
import { t } from '@hei/shared';
import { RowsCard, ShortList } from '../../components';
import { FaultRow, RaiseFaultButton } from '../../features/faults/FaultLinks';

export function OpenFaultsCard({
  detail: { equipment, openFaults },
}: {
  detail: EquipmentDetail;
}): ReactElement | null {
  const raise = !equipment.deleted && <RaiseFaultButton variant="plain" equipmentId={equipment.id} />;
  if (openFaults.length === 0) return raise ? <RowsCard title={t('faults.empty.open.title')} action={raise} /> : null;
  return (
    <RowsCard title={t('equipment.section.faults')} action={raise} testID="open-faults">
      <ShortList>
        {openFaults.map((fault) => (
          <FaultRow key={fault.id} fault={fault} testID="open-fault-row" />
        ))}
      </ShortList>
    </RowsCard>
  );
}
