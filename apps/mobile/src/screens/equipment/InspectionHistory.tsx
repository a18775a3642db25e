import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EquipmentDetail } from '@hei/register';
import {
  authorAndSender,
  compareText,
  counts,
  formatDay,
  isBareDate,
  t as translate,
  type Day,
  type Equipment,
  type Grade,
  type Installation,
  type JudgedInspection,
} from '@hei/shared';
import { Badge, dotted, LinkRow, ResultBadge, Row, RowsCard, ShortList, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SPACE } from '../../theme';

function visitTitle(grade: Grade, day: Day): string {
  return translate('equipment.history.inspection', { grade: translate(`terms.grade.${grade}`), day: formatDay(day) });
}

function InspectionRow({ inspection, all }: { inspection: JudgedInspection; all: JudgedInspection[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, grade, performedOn, inspector, result, voided, cycleId, past, applies } = inspection;
  return (
    <LinkRow
      title={visitTitle(grade, performedOn)}
      subtitle={dotted(inspector, past && t(`equipment.history.source.${past.source}`))}
      testID="inspection-row"
      onPress={() => navigation.navigate('Inspection', { inspectionId: id })}
    >
      <Row gap="xs">
        {voided && <Badge icon="ban" label={t(`equipment.history.${voided.correctedBy ? 'corrected' : 'voided'}`)} />}
        {!voided && !isBareDate(id, all) && <ResultBadge result={result} />}
        {cycleId !== undefined && <Badge tone="primary" label={t('equipment.history.sampled')} />}
        {!voided && applies && !counts(inspection) && (
          <Badge tone="warning" label={t('equipment.history.belowGrade')} />
        )}
        {!voided && !applies && <Badge label={t('equipment.history.superseded')} />}
      </Row>
    </LinkRow>
  );
}

function InstallationRow({ installation }: { installation: Installation }): ReactElement {
  const { t } = useTranslation();
  const { kind, installedOn, createdBy, sentBy, note, oldNameplate = {} } = installation;
  const { manufacturer, model, serial, marking } = oldNameplate as Partial<Equipment>;
  const nameplate = [manufacturer, model, serial, marking].filter(Boolean).join(', ');
  return (
    <LinkRow
      title={t(`equipment.history.${kind}`, { day: formatDay(installedOn) })}
      subtitle={dotted(
        authorAndSender(createdBy, sentBy),
        note,
        nameplate && t('equipment.history.oldUnit', { nameplate }),
      )}
      testID="installation-row"
    />
  );
}

/** Inspections made here, the samples that stood in for one, and the dates that came with the record. */
export function InspectionHistory({ detail }: { detail: EquipmentDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  // Newest first, each installation goes after the inspections that followed it.
  const { inspections, installations } = detail;
  const entries: [Day, ReactElement][] = [];
  for (const [index, installation] of [...installations, undefined].entries()) {
    for (const inspection of inspections.filter((made) => made.installation === installations.length - index))
      entries.push([
        inspection.performedOn,
        <InspectionRow key={inspection.id} inspection={inspection} all={inspections} />,
      ]);
    if (installation)
      entries.push([installation.installedOn, <InstallationRow key={installation.id} installation={installation} />]);
  }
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
