import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EquipmentDetail } from '@hei/register';
import { compareText, counts, formatDay, t as translate, type Day, type Grade, type Inspection } from '@hei/shared';
import { Badge, LinkRow, ResultBadge, Row, RowsCard, ShortList, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SPACE } from '../../theme';

function visitTitle(grade: Grade, day: Day): string {
  return translate('equipment.history.inspection', { grade: translate(`terms.grade.${grade}`), day: formatDay(day) });
}

function InspectionRow({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, grade, performedOn, inspector, result, voided, cycleId, past } = inspection;
  return (
    <LinkRow
      title={visitTitle(grade, performedOn)}
      subtitle={
        inspector || (past && t(past.source === 'import' ? 'equipment.history.imported' : 'equipment.history.entered'))
      }
      testID="inspection-row"
      onPress={() => navigation.navigate('Inspection', { inspectionId: id })}
    >
      <Row gap="xs">
        {voided ? <Badge icon="ban" label={t('equipment.history.voided')} /> : <ResultBadge result={result} />}
        {cycleId !== undefined && <Badge tone="primary" label={t('equipment.history.sampled')} />}
        {!voided && !counts(inspection) && <Badge tone="warning" label={t('equipment.history.belowGrade')} />}
      </Row>
    </LinkRow>
  );
}

/** Inspections made here, the samples that stood in for one, and the dates that came with the record. */
export function InspectionHistory({ detail }: { detail: EquipmentDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const entries: [Day, ReactElement][] = detail.inspections.map((inspection) => [
    inspection.performedOn,
    <InspectionRow key={inspection.id} inspection={inspection} />,
  ]);
  detail.covers.forEach(({ lotId, openedOn, holds }, index) =>
    entries.push([
      openedOn,
      <LinkRow
        key={`cover-${index}`}
        title={t('equipment.history.cover', { day: formatDay(openedOn) })}
        subtitle={t(holds ? 'equipment.history.coverHolds' : 'equipment.history.coverEnded')}
        onPress={() => navigation.navigate('Lot', { lotId })}
      />,
    ]),
  );

  return (
    <RowsCard title={t('equipment.history.title')} testID="inspection-history">
      {entries.length === 0 ? (
        <Text tone="secondary" style={styles.none}>
          {t('equipment.history.none')}
        </Text>
      ) : (
        <ShortList>{entries.sort(([a], [b]) => compareText(b, a)).map(([, row]) => row)}</ShortList>
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({ none: { paddingVertical: SPACE.md } });
