import { getFault, type FaultDetail } from '@hei/register';
import { formatDay, t, type Action } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Columns,
  Deferred,
  dotted,
  LinkRow,
  QueryScreen,
  RowsCard,
  Screen,
  ShortList,
  Stack,
  type IconName,
} from '../../components';
import { EquipmentLink, equipmentName } from '../../features/equipment/EquipmentLink';
import { FaultRow } from '../../features/faults/FaultLinks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { FaultActionDialog, type DialogAction } from './FaultActionDialog';
import { FaultHistory } from './FaultHistory';
import { FaultSummaryCard } from './FaultSummaryCard';
import { RepairCard } from './RepairCard';
import { SavePdfButton } from '../../features/documents/SavePdfButton';

const CONTROLS: Record<DialogAction, { icon: IconName; needs: Action }> = {
  comment: { icon: 'chatbubble-outline', needs: 'raise-fault' },
  assign: { icon: 'person-outline', needs: 'assign-fault' },
  'work-order': { icon: 'document-text-outline', needs: 'assign-fault' },
  'make-safe': { icon: 'shield-outline', needs: 'repair-fault' },
  'lift-safeguard': { icon: 'flash-outline', needs: 'repair-fault' },
  regrade: { icon: 'swap-vertical', needs: 'raise-fault' },
  extend: { icon: 'calendar-outline', needs: 'extend-deadline' },
  reopen: { icon: 'refresh', needs: 'raise-fault' },
  withdraw: { icon: 'remove-circle-outline', needs: 'withdraw-fault' },
};

function FaultView({ detail }: { detail: FaultDetail }): ReactElement {
  const navigation = useAppNavigation();
  const [doing, setDoing] = useState<DialogAction>();
  const { fault, equipment, site, area, inspection, repeats } = detail;
  const { owner, workOrder, fixBy, firstFixBy, ending, madeSafe } = fault;
  const button = (does: DialogAction, variant: 'outlined' | 'plain' = 'outlined'): ReactElement => (
    <Button
      key={does}
      {...CONTROLS[does]}
      variant={variant}
      label={t(`faults.action.${does}.label`)}
      testID={`fault-${does}`}
      onPress={() => setDoing(does)}
    />
  );
  const row = (
    does: 'extend' | 'regrade' | 'assign' | 'work-order',
    title: string,
    subtitle?: string,
  ): ReactElement => (
    <LinkRow
      {...CONTROLS[does]}
      title={title}
      subtitle={dotted(subtitle, ending ? undefined : t(`faults.action.${does}.label`))}
      testID={`fault-${does}`}
      onPress={ending ? undefined : () => setDoing(does)}
    />
  );
  const firstDeadline =
    fixBy === firstFixBy ? undefined : t('faults.detail.firstFixBy', { day: formatDay(firstFixBy) });

  return (
    <Screen
      title={t('faults.detail.titleOf', { tagNo: equipmentName(equipment) })}
      subtitle={dotted(site?.name, area?.name, equipment?.location)}
      width="table"
      actions={<SavePdfButton kind="fault" id={fault.id} />}
      testID="fault-detail"
    >
      <Columns minWidth={400}>
        <Stack>
          <FaultSummaryCard detail={detail}>
            {button(ending ? 'reopen' : madeSafe ? 'lift-safeguard' : 'make-safe')}
          </FaultSummaryCard>
          <RepairCard fault={fault} />
        </Stack>
        <Stack>
          <RowsCard>
            {row('extend', t('faults.fixBy', { day: formatDay(fixBy) }), firstDeadline)}
            {row('regrade', t('common.severityBadge', { severity: t(`terms.severity.${fault.severity}`) }))}
            {row('assign', owner ? t('faults.detail.ownerIs', { owner }) : t('faults.list.noOwner'))}
            {row(
              'work-order',
              workOrder ? t('faults.detail.workOrderIs', { workOrder }) : t('faults.detail.noWorkOrder'),
            )}
            <EquipmentLink equipment={equipment} />
            {inspection && (
              <LinkRow
                icon="clipboard-outline"
                title={t('faults.detail.inspection')}
                subtitle={dotted(inspection.inspector, formatDay(inspection.performedOn))}
                testID="open-inspection"
                onPress={() => navigation.push('Inspection', { inspectionId: inspection.id })}
              />
            )}
          </RowsCard>
          <Deferred>
            {repeats.length > 0 && (
              <RowsCard title={t('faults.detail.repeats', { times: repeats.length + 1 })} testID="fault-repeats">
                <ShortList limit={3}>
                  {repeats.map((other) => (
                    <FaultRow
                      key={other.id}
                      fault={other}
                      title={t('faults.detail.foundOn', { day: formatDay(other.raisedOn) })}
                      testID="repeat-fault"
                    />
                  ))}
                </ShortList>
              </RowsCard>
            )}
            <FaultHistory fault={fault} action={button('comment', 'plain')} />
            {!ending && button('withdraw', 'plain')}
          </Deferred>
        </Stack>
      </Columns>
      {doing && <FaultActionDialog does={doing} target={fault} onClose={() => setDoing(undefined)} />}
    </Screen>
  );
}

export function FaultScreen({ route }: RouteProps<'Fault'>): ReactElement {
  return (
    <QueryScreen title={t('faults.detail.title')} query={useRegisterQuery(getFault, route.params.faultId)}>
      {(detail) => <FaultView key={detail.fault.id} detail={detail} />}
    </QueryScreen>
  );
}
