import { getInspectionDetail } from '@hei/register';
import { formatDay, formatInstant } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Callout, Deferred, LinkRow, QueryScreen, RowsCard, Screen, SeverityBadge } from '../../components';
import { dotted } from '../../components/equipment/wording';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { CorrectPastInspection } from '../../features/equipment/CorrectPastInspection';
import { equipmentName } from '../../features/equipment/EquipmentLink';
import { AnswersCard } from './record/AnswersCard';
import { FactsCard } from './record/FactsCard';
import { OutcomeCard } from './record/OutcomeCard';
import { VoidCard } from './record/VoidCard';

export function InspectionScreen({ route, navigation }: RouteProps<'Inspection'>): ReactElement {
  const { t } = useTranslation();
  const { inspectionId, submitted } = route.params;
  return (
    <QueryScreen title={t('inspection.title')} query={useRegisterQuery(getInspectionDetail, inspectionId)}>
      {(detail) => {
        const { inspection, equipment, counts, faults, answers } = detail;
        const { voided } = inspection;
        return (
          <Screen
            title={t('inspection.record.title', { tagNo: equipmentName(equipment) })}
            subtitle={dotted(
              t('inspection.record.grade', { grade: t(`terms.grade.${inspection.grade}`) }),
              formatDay(inspection.performedOn),
            )}
            testID="inspection-record"
          >
            {voided && (
              <Callout
                tone="warning"
                title={t('inspection.void.title')}
                message={t('inspection.void.by', { ...voided, at: formatInstant(voided.at) })}
                testID="voided"
              />
            )}
            {!voided && !counts && (
              <Callout
                tone="warning"
                title={t('inspection.record.notCounted')}
                message={t('inspection.record.lower', { due: t(`terms.grade.${inspection.dueGrade}`) })}
              />
            )}
            {submitted && !voided && <OutcomeCard detail={detail} />}
            {faults.length > 0 && (
              <RowsCard title={t('inspection.record.faults')}>
                {faults.map((fault) => (
                  <LinkRow
                    key={fault.id}
                    title={t('faults.failedCheck', { check: fault.description })}
                    subtitle={fault.note}
                    testID="raised-fault"
                    onPress={() => navigation.navigate('Fault', { faultId: fault.id })}
                  >
                    <SeverityBadge severity={fault.severity} />
                    {fault.status === 'closed' && <Badge tone="pass" label={t('faults.status.closed')} />}
                  </LinkRow>
                ))}
              </RowsCard>
            )}
            <FactsCard detail={detail} />
            <Deferred>
              <AnswersCard answers={answers} />
              <CorrectPastInspection inspection={inspection} />
              {!voided && <VoidCard inspectionId={inspection.id} />}
            </Deferred>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
