import { getInspectionDetail, type InspectionDetail } from '@hei/register';
import { authorAndSender, formatDay, formatInstant } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Deferred, QueryScreen, RowsCard, Screen } from '../../components';
import { dotted } from '../../components/equipment/wording';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { CorrectPastInspection } from '../../features/equipment/CorrectPastInspection';
import { equipmentName } from '../../features/equipment/EquipmentLink';
import { FaultRow } from '../../features/faults/FaultLinks';
import { AnswersCard } from './record/AnswersCard';
import { FactsCard } from './record/FactsCard';
import { OutcomeCard } from './record/OutcomeCard';
import { VoidButton } from './record/VoidButton';
import { SavePdfButton } from '../../features/documents/SavePdfButton';
import { CompetenceWarning } from '../../features/audit/CompetenceWarning';
import { ReviewCard } from '../../features/audit/ReviewCard';

function NotCounted({ detail: { inspection, faults, due } }: { detail: InspectionDetail }): ReactElement {
  const { t } = useTranslation();
  const holdsDate = [...faults.raised, ...faults.confirmed].some(
    ({ isOpen, severity }) => isOpen && severity === 'high',
  );
  const sentences = [
    t('inspection.record.lower', { due: t(`terms.grade.${inspection.dueGrade}`) }),
    holdsDate && t('inspection.record.heldByFault'),
    due &&
      due.nextGrade !== inspection.dueGrade &&
      t('inspection.record.otherGrade', { grade: t(`terms.grade.${due.nextGrade}`) }),
  ];
  return (
    <Callout
      tone="warning"
      title={t('inspection.record.notCounted')}
      message={sentences.filter(Boolean).join(' ')}
      testID="not-counted"
    />
  );
}

export function InspectionScreen({ route }: RouteProps<'Inspection'>): ReactElement {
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
            actions={<SavePdfButton kind="inspection" id={inspection.id} />}
            testID="inspection-record"
          >
            {voided && (
              <Callout
                tone="warning"
                title={t('inspection.void.title')}
                message={t('inspection.void.by', {
                  ...voided,
                  by: authorAndSender(voided.by, inspection.editSentBy),
                  at: formatInstant(voided.at),
                })}
                testID="voided"
              />
            )}
            {!voided && !counts && <NotCounted detail={detail} />}
            {!voided && inspection.applies === false && (
              <Callout tone="neutral" message={t('inspection.record.earlierUnit')} />
            )}
            {submitted && !voided && <OutcomeCard detail={detail} />}
            {(['raised', 'confirmed', 'closed'] as const).map(
              (kind) =>
                faults[kind].length > 0 && (
                  <RowsCard key={kind} title={t(`inspection.record.faults.${kind}`)}>
                    {faults[kind].map((fault) => (
                      <FaultRow key={fault.id} fault={fault} testID={`${kind}-fault`} />
                    ))}
                  </RowsCard>
                ),
            )}
            {!voided && (
              <CompetenceWarning
                inspector={inspection.inspector}
                day={inspection.performedOn}
                grade={inspection.grade}
              />
            )}
            <FactsCard detail={detail} />
            <ReviewCard inspectionId={inspection.id} />
            <Deferred>
              {answers.length > 0 && <AnswersCard answers={answers} />}
              <CorrectPastInspection inspection={inspection} />
              <VoidButton detail={detail} />
            </Deferred>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
