import type { InspectionFormData } from '@hei/register';
import { formatDay, hasSpecialConditions } from '@hei/shared';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Callout,
  Card,
  conceptCodes,
  dotted,
  DueBadge,
  Icon,
  Row,
  Tappable,
  Text,
  zoneName,
} from '../../../components';
import { SuitabilityCallout } from '../../../features/equipment/SuitabilityCallout';
import { IdentifyingPhotoButton } from '../../../features/photos/IdentifyingPhotoButton';
import { Photo } from '../../../features/photos/Photo';
import type { PhotoSource } from '../../../features/photos/photo-source.types';
import { DeferralNotice } from '../../../features/planning/ItemDeferrals';
import { RADIUS, SPACE, useTheme, type Tone } from '../../../theme';

const listed = (parts: (string | undefined)[], separator: string): string => parts.filter(Boolean).join(separator);

interface FoldedProps {
  title: string;
  lines: (string | undefined)[];
  tone: Tone;
  testID: string;
}

/** One line until it is tapped, so that long notes leave the checks in view. */
function Folded({ title, lines, tone, testID }: FoldedProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Tappable
      aria-expanded={isOpen}
      testID={testID}
      style={[styles.folded, { backgroundColor: colors[tone].tint }]}
      onPress={() => setIsOpen(!isOpen)}
    >
      <View style={styles.words}>
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={isOpen ? undefined : 1}>
          {listed(lines, '\n')}
        </Text>
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
    </Tappable>
  );
}

interface Props {
  data: InspectionFormData;
  capture: PhotoSource['capture'];
}

/** What the inspector needs in order to answer the checks, and to know that this is the right item. */
export const ItemCard = memo(function ItemCard({ data, capture }: Props): ReactElement {
  const { t } = useTranslation();
  const { lastRemarked, inspected } = data;
  const { equipment, area, site, lot, due, isPick, openFaults } = data.detail;
  const rating = [conceptCodes(equipment), equipment.group, equipment.tempClass, equipment.epl];
  const facts = {
    location: equipment.location,
    areaNeeds: listed([zoneName(area), area?.gasGroup, area?.dustGroup, area?.tempClass], ', '),
    nameplate: equipment.marking || listed(rating, ' '),
    unit: listed([equipment.manufacturer, equipment.model, equipment.serial], ', '),
    certificate: equipment.certNo,
    circuit: equipment.circuit,
  };
  return (
    <Card testID="inspected-item" style={styles.card}>
      <View>
        <View style={styles.top}>
          <View style={styles.words}>
            <Text variant="heading" numberOfLines={3}>
              {equipment.description || equipment.tagNo}
            </Text>
            <Text variant="caption" tone="secondary" numberOfLines={2}>
              {dotted(area?.name, site?.name)}
            </Text>
          </View>
          <IdentifyingPhotoButton equipment={equipment} capture={capture} />
        </View>
        {(Object.keys(facts) as (keyof typeof facts)[]).map(
          (name) =>
            !!facts[name] && (
              <Text key={name} variant="caption">
                <Text variant="label">{`${t(`inspection.form.${name}`)}: `}</Text>
                {facts[name]}
              </Text>
            ),
        )}
      </View>
      <Row>
        <DueBadge due={due} />
        {due && <Badge label={t('inspection.form.gradeDue', { grade: t(`terms.grade.${due.nextGrade}`) })} />}
        {lot && <Badge icon="layers-outline" label={lot.name} />}
      </Row>
      {!due && <Callout tone="warning" message={t('inspection.form.notInService')} />}
      {inspected.isUnsuitable && (
        <SuitabilityCallout item={equipment} area={area} suitability={data.detail.suitability} testID="unsuitable" />
      )}
      <DeferralNotice equipmentId={equipment.id} />
      {isPick && <Callout message={t('inspection.form.pick')} />}
      {hasSpecialConditions(data.inspected.equipment) && (
        <Folded
          tone="primary"
          title={t('inspection.form.specialConditions')}
          lines={[data.inspected.equipment.specialConditions || t('inspection.form.seeCertificate')]}
          testID="special-conditions"
        />
      )}
      {openFaults.length > 0 && (
        <Folded
          tone="warning"
          title={t('inspection.form.openFaults', { count: openFaults.length })}
          lines={openFaults.map(({ title, note }) => listed([title, note], ': '))}
          testID="form-open-faults"
        />
      )}
      {lastRemarked && (
        <Folded
          tone="neutral"
          title={t('inspection.form.lastRemarks', { day: formatDay(lastRemarked.performedOn) })}
          lines={[lastRemarked.notes, ...lastRemarked.remarks.map(({ note }) => note)]}
          testID="last-remarks"
        />
      )}
      {equipment.photo && <Photo hash={equipment.photo} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.sm },
  top: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.md },
  folded: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.sm, borderRadius: RADIUS.control },
  words: { flex: 1 },
});
