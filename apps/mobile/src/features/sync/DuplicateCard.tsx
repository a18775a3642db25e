import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { updateEquipment, type Duplicate, type EquipmentSummary } from '@hei/register';
import { formatInstant, formatUid } from '@hei/shared';
import { Button, Card, Divided, dotted, ItemBadges, LinkRow, Row, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { SPACE } from '../../theme';
import { MergeButton } from './MergeButton';

type DuplicateItems = Extract<Duplicate, { items: unknown }>;
type DuplicatePlaces = Exclude<Duplicate, DuplicateItems>;

function Holder({ kind, items, summary }: DuplicateItems & { summary: EquipmentSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { run } = useCommand();
  const { id: equipmentId, tagNo, description, updatedBy, updatedAt } = summary.equipment;
  const place = dotted(summary.siteName, summary.area?.name);
  const edited = t('sync.byAt', { by: updatedBy, at: formatInstant(updatedAt) });

  async function settle(): Promise<void> {
    if (kind === 'tagNo') return navigation.navigate('EquipmentEdit', { equipmentId });
    const agreed = await confirm({
      title: t('sync.duplicate.unlinkTitle', { tagNo }),
      message: t('sync.duplicate.unlinkMessage'),
      confirmLabel: t('sync.duplicate.rfidUid.action'),
    });
    if (agreed)
      await run((register, options) => updateEquipment(register, equipmentId, { rfidUid: undefined }, options));
  }

  return (
    <View style={styles.holder} testID="duplicate-item">
      <LinkRow
        title={tagNo}
        subtitle={[description, place, edited].filter(Boolean).join('\n')}
        onPress={() => navigation.navigate('EquipmentDetail', { equipmentId })}
      >
        <Row gap="xs">
          <ItemBadges summary={summary} />
        </Row>
      </LinkRow>
      <Row>
        <Button
          variant="outlined"
          needs={kind === 'tagNo' ? 'edit-equipment' : 'link-tag'}
          label={t(`sync.duplicate.${kind}.action`)}
          testID="settle-duplicate"
          onPress={() => void settle()}
        />
        <MergeButton
          entity="equipment"
          keptId={equipmentId}
          name={tagNo}
          ids={items.map(({ equipment }) => equipment.id)}
        />
      </Row>
    </View>
  );
}

function Place({ kind, places, place }: DuplicatePlaces & { place: DuplicatePlaces['places'][number] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, name, equipment, createdBy, createdAt } = place;
  const added = t('sync.byAt', { by: createdBy, at: formatInstant(createdAt) });
  return (
    <View style={styles.holder} testID="duplicate-place">
      <LinkRow
        title={name}
        subtitle={`${t('sync.duplicate.holds', { count: equipment })}\n${added}`}
        onPress={() =>
          kind === 'site' ? navigation.navigate('Site', { siteId: id }) : navigation.navigate('Area', { areaId: id })
        }
      />
      <Row>
        <MergeButton entity={kind} keptId={id} name={name} ids={places.map((each) => each.id)} />
      </Row>
    </View>
  );
}

export function DuplicateCard({ duplicate }: { duplicate: Duplicate }): ReactElement {
  const { t } = useTranslation();
  const { kind, value } = duplicate;
  const rows =
    'items' in duplicate
      ? duplicate.items.map((summary) => <Holder key={summary.equipment.id} {...duplicate} summary={summary} />)
      : duplicate.places.map((place) => <Place key={place.id} {...duplicate} place={place} />);
  const names = {
    value: kind === 'rfidUid' ? formatUid(value) : value,
    site: ('places' in duplicate && duplicate.siteName) || '',
  };
  return (
    <Card title={t(`sync.duplicate.${kind}.title`, { number: rows.length })} testID="duplicate">
      <Text tone="secondary">{t(`sync.duplicate.${kind}.advice`, names)}</Text>
      <Divided>{rows}</Divided>
    </Card>
  );
}

const styles = StyleSheet.create({ holder: { paddingBottom: SPACE.md } });
