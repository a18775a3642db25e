import type { ReactElement } from 'react';
import type { EquipmentDetail } from '@hei/register';
import { itemFacts, t, type ItemFact } from '@hei/shared';
import { FactRow, LinkRow, Row, RowsCard, ShortList, Text } from '../../components';
import { AreaBadges } from '../../features/equipment/AreaBadges';
import { Photo } from '../../features/photos/Photo';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const CUSTOM_SHOWN_AT_FIRST = 8;

function recordedRows(facts: ItemFact[]): ReactElement[] {
  return facts.flatMap(({ name, label, text }) => (text ? <FactRow key={name} label={label} value={text} /> : []));
}

/** Each recorded field has a row. The nameplate's blank ones share the last, so that the gaps show without filling the screen. */
export function EquipmentFacts({ detail }: { detail: EquipmentDetail }): ReactElement {
  const navigation = useAppNavigation();
  const { equipment, area, site, lot } = detail;
  const nameplate = itemFacts(detail, 'protection', 'maker');
  const gaps = nameplate.flatMap(({ label, text }) => (text === '' ? label : []));
  const custom = recordedRows(itemFacts(detail, 'custom'));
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
        {recordedRows(itemFacts(detail, 'identity', 'risk', 'service'))}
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
