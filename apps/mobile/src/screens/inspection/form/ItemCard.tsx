import type { EquipmentDetail } from '@hei/register';
import { assessSuitability } from '@hei/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Callout, Card, conceptCodes, dotted, DueBadge, Row, Stack, Text, zoneName } from '../../../components';
import { SuitabilityCallout } from '../../../features/equipment/SuitabilityCallout';
import { faultHeadline } from '../../../features/faults/fault-wording';

const listed = (parts: (string | undefined)[], separator: string): string => parts.filter(Boolean).join(separator);

/** What the inspector needs in order to answer the checks, and to know that this is the right item. */
export const ItemCard = memo(function ItemCard({ detail }: { detail: EquipmentDetail }): ReactElement {
  const { t } = useTranslation();
  const { equipment, area, site, lot, due, isPick, openFaults } = detail;
  const rating = [conceptCodes(equipment), equipment.group, equipment.tempClass, equipment.epl];
  const areaNeeds = [zoneName(area), area?.gasGroup, area?.dustGroup, area?.tempClass];
  const facts = {
    areaNeeds: listed(areaNeeds, ', '),
    nameplate: equipment.marking || listed(rating, ' '),
    certificate: equipment.certNo,
  };
  return (
    <Card testID="inspected-item">
      <Stack gap="xs">
        <Text variant="heading">{equipment.description || equipment.tagNo}</Text>
        <Text variant="caption" tone="secondary">
          {dotted(site?.name, area?.name)}
        </Text>
        {(['areaNeeds', 'nameplate', 'certificate'] as const).map(
          (name) =>
            !!facts[name] && (
              <Text key={name} variant="caption">
                <Text variant="label">{`${t(`inspection.form.${name}`)}: `}</Text>
                {facts[name]}
              </Text>
            ),
        )}
      </Stack>
      <Row>
        <DueBadge due={due} />
        {lot && <Badge icon="layers-outline" label={lot.name} />}
      </Row>
      {!due && <Callout tone="warning" message={t('inspection.form.notInService')} />}
      {assessSuitability(equipment, area).status === 'unsuitable' && (
        <SuitabilityCallout item={equipment} area={area} testID="unsuitable" />
      )}
      {isPick && <Callout message={t('inspection.form.pick')} />}
      {openFaults.length > 0 && (
        <Callout
          tone="warning"
          title={t('inspection.form.openFaults', { count: openFaults.length })}
          message={openFaults.map(faultHeadline).join('\n')}
        />
      )}
    </Card>
  );
});
