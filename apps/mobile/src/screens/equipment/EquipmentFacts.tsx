import type { ReactElement } from 'react';
import type { EquipmentDetail } from '@hei/register';
import {
  describeCustomField,
  EQUIPMENT_FIELDS,
  formatDay,
  formatFieldValue,
  t,
  type Equipment,
  type Field,
  type FieldSection,
} from '@hei/shared';
import { CONCEPT_OPTIONS, FactRow, LinkRow, Row, RowsCard, ShortList, Text } from '../../components';
import { AreaBadges } from '../../features/equipment/AreaBadges';
import { Photo } from '../../features/photos/Photo';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const SHOWN_ELSEWHERE = ['tagNo', 'description', 'likelihood', 'consequence'];
const CUSTOM_SHOWN_AT_FIRST = 8;

interface Fact {
  name: string;
  label: string;
  text: string | undefined;
}

function factText(field: Field, { equipment, schedule }: EquipmentDetail): string | undefined {
  const { protection, epl, eplInferred } = equipment;
  if (field.name === 'enteredDetailedAt') return schedule.lastDetailedAt ? formatDay(schedule.lastDetailedAt) : '';
  if (field.name === 'epl' && epl && eplInferred) return t('equipment.detail.inferred', { epl });
  if (field.name === 'protection')
    return CONCEPT_OPTIONS.flatMap(({ value, label }) => (protection.includes(value) ? label : [])).join('\n');
  if (field.kind === 'special' || SHOWN_ELSEWHERE.includes(field.name)) return undefined;
  const value = equipment[field.name as keyof Equipment] as string | number | undefined;
  return value === undefined ? (field.blankLabel ?? '') : formatFieldValue(field, value);
}

function recordedRows(facts: Fact[]): ReactElement[] {
  return facts.flatMap(({ name, label, text }) => (text ? <FactRow key={name} label={label} value={text} /> : []));
}

/** Each recorded field has a row. The nameplate's blank ones share the last, so that the gaps show without filling the screen. */
export function EquipmentFacts({ detail }: { detail: EquipmentDetail }): ReactElement {
  const navigation = useAppNavigation();
  const { equipment, area, site, lot } = detail;
  const fields: Field[] = [...EQUIPMENT_FIELDS, ...detail.customFields.map(describeCustomField)];
  const factsOf = (...sections: FieldSection[]): Fact[] =>
    fields
      .filter(({ section }) => sections.includes(section))
      .map((field) => ({ name: field.name, label: field.label, text: factText(field, detail) }));
  const nameplate = factsOf('protection', 'maker');
  const gaps = nameplate.flatMap(({ label, text }) => (text === '' ? label : []));
  const custom = recordedRows(factsOf('custom'));
  return (
    <>
      <RowsCard title={t('equipment.section.service')} testID="service-facts">
        {area && (
          <LinkRow
            icon="location-outline"
            title={area.name}
            subtitle={site?.name}
            testID="equipment-area"
            onPress={() => navigation.navigate('Area', { areaId: area.id })}
          >
            <Row gap="xs">
              <AreaBadges area={area} />
            </Row>
          </LinkRow>
        )}
        {lot && (
          <LinkRow
            icon="layers-outline"
            title={lot.name}
            subtitle={t('fields.label.lotId')}
            testID="equipment-lot"
            onPress={() => navigation.navigate('Lot', { lotId: lot.id })}
          />
        )}
        {equipment.photo && (
          <FactRow label={t('fields.label.photo')}>
            <Photo hash={equipment.photo} />
          </FactRow>
        )}
        {recordedRows(factsOf('identity', 'risk', 'service'))}
      </RowsCard>
      <RowsCard title={t('equipment.section.nameplate')} testID="nameplate">
        {recordedRows(nameplate)}
        {gaps.length > 0 && (
          <FactRow label={t('common.notRecorded')}>
            <Text variant="caption" tone="secondary">
              {gaps.join(', ')}
            </Text>
          </FactRow>
        )}
      </RowsCard>
      {custom.length > 0 && (
        <RowsCard title={t('equipment.section.custom')} testID="custom-facts">
          <ShortList limit={CUSTOM_SHOWN_AT_FIRST}>{custom}</ShortList>
        </RowsCard>
      )}
    </>
  );
}
