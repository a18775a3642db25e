import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { updateEquipment, type Duplicate, type EquipmentSummary } from '@hei/register';
import { formatInstant, formatUid } from '@hei/shared';
import { Button, Card, Divided, LinkRow, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { SPACE } from '../../theme';

function Holder({ kind, summary }: { kind: Duplicate['kind']; summary: EquipmentSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { run } = useCommand();
  const { id: equipmentId, tagNo, description, updatedBy, updatedAt } = summary.equipment;
  const place = [summary.siteName, summary.area?.name].filter(Boolean).join(' · ');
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
      />
      <Button
        variant="outlined"
        label={t(`sync.duplicate.${kind}.action`)}
        style={styles.action}
        testID="settle-duplicate"
        onPress={() => void settle()}
      />
    </View>
  );
}

export function DuplicateCard({ duplicate: { kind, value, items } }: { duplicate: Duplicate }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t(`sync.duplicate.${kind}.title`, { number: items.length })} testID="duplicate">
      <Text tone="secondary">
        {t(`sync.duplicate.${kind}.advice`, { value: kind === 'rfidUid' ? formatUid(value) : value })}
      </Text>
      <Divided>
        {items.map((summary) => (
          <Holder key={summary.equipment.id} kind={kind} summary={summary} />
        ))}
      </Divided>
    </Card>
  );
}

const styles = StyleSheet.create({ holder: { paddingBottom: SPACE.md }, action: { alignSelf: 'flex-start' } });
