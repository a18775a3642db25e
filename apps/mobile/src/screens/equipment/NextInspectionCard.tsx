import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EquipmentDetail } from '@hei/register';
import { formatDay } from '@hei/shared';
import { Badge, Button, Callout, Card, dotted, DueBadge, Row, Stack, Text } from '../../components';
import { ItemDeferrals } from '../../features/planning/ItemDeferrals';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { RiskSummary } from './RiskSummary';

export function NextInspectionCard({ detail }: { detail: EquipmentDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { equipment, lot, scheduledAs, schedule, due, isPick, draft } = detail;
  return (
    <Card testID="next-inspection">
      {due ? (
        <Stack gap="xs">
          <Text variant="label" tone="secondary">
            {t('equipment.detail.next')}
          </Text>
          <Text variant="title" testID="next-due">
            {dotted(t(`terms.grade.${due.nextGrade}`), formatDay(due.nextDueAt))}
          </Text>
          <Row gap="xs">
            {due.status !== 'later' && <DueBadge due={due} />}
            {schedule.installedOn > today && (
              <Badge icon="construct-outline" label={t('equipment.detail.notInstalled')} testID="not-installed" />
            )}
            {isPick && <Badge tone="primary" icon="layers" label={t('equipment.detail.pick')} />}
          </Row>
          <Text tone="secondary" testID="due-reason">
            {due.explanation}
          </Text>
        </Stack>
      ) : (
        <Callout
          tone="neutral"
          message={t(equipment.deleted ? 'equipment.detail.deleted' : 'equipment.detail.removed')}
        />
      )}
      <ItemDeferrals equipmentId={equipment.id} due={due} />
      {due && draft && (
        <Callout
          message={t('equipment.detail.draft', {
            grade: t(`terms.grade.${draft.grade}`),
            day: formatDay(draft.startedOn),
          })}
        />
      )}
      {lot && detail.mayBeCovered && due && due.status !== 'later' && (
        <Callout message={t('equipment.detail.mayBeCovered')} testID="may-be-covered">
          <Row>
            <Button
              variant="outlined"
              label={t('equipment.detail.openLot')}
              onPress={() => navigation.navigate('Lot', { lotId: lot.id })}
            />
          </Row>
        </Callout>
      )}
      <RiskSummary
        risk={schedule}
        factors={scheduledAs.equipment}
        surroundings={scheduledAs.area}
        lot={scheduledAs.lot}
      />
    </Card>
  );
}
