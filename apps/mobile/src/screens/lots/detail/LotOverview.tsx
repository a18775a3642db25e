import { deleteLot, type LotDetail } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Callout, Card, ProblemsCallout, Row, RowsCard, Screen, Text, Tiles } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCommand } from '../../../hooks/useCommand';
import { useConfirm } from '../../../hooks/useConfirm';
import { showToast } from '../../../platform/toast';
import { SPACE } from '../../../theme';
import { Expandable } from './Expandable';
import { ItemRows } from './ItemRows';
import { NextCycleCard } from './NextCycleCard';
import { OpenCycleCard } from './OpenCycleCard';
import { PastCyclesCard } from './PastCyclesCard';

export function LotOverview({ detail }: { detail: LotDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const command = useCommand();
  const { lot, lowering, cycles } = detail;
  const open = cycles.find(({ status }) => status === 'open');
  const past = cycles.filter((cycle) => cycle !== open);
  const watchLists = { needDetailed: detail.needDetailedIds, longUnseen: detail.longUnseenIds };
  const watched = (['needDetailed', 'longUnseen'] as const).filter((name) => watchLists[name].length > 0);
  const edit = (): void => navigation.navigate('LotEdit', { lotId: lot.id });
  const searchMembers = (): void => navigation.push('EquipmentList', { lotId: lot.id });

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('lots.detail.deleteTitle', { name: lot.name }),
      message: t('lots.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed || !(await command.run((register, options) => deleteLot(register, lot.id, options))).ok) return;
    showToast(t('lots.detail.deletedToast'));
    navigation.goBack();
  }

  return (
    <Screen title={lot.name} subtitle={detail.siteName} testID="lot-detail">
      <Tiles
        tiles={[
          {
            label: t('lots.columns.members'),
            value: detail.activeMembers,
            onPress: searchMembers,
            testID: 'lot-members',
          },
          { label: t('lots.detail.percentSampled'), value: detail.samplePercent, testID: 'lot-percent' },
          {
            label: t('lots.detail.saved'),
            value: past.reduce((sum, { saved }) => sum + saved, 0),
            testID: 'lot-saved',
          },
        ]}
      />
      <Row style={styles.settings}>
        <Text tone="secondary">{t('lots.detail.interval', { count: lot.intervalMonths })}</Text>
        <Button variant="plain" icon="create-outline" label={t('common.edit')} testID="edit-lot" onPress={edit} />
      </Row>
      <ProblemsCallout title={t('lots.detail.ineligible')} problems={detail.eligibility} />
      {detail.isHeld && <Callout tone="warning" title={t('lots.detail.heldTitle')} message={t('lots.detail.held')} />}
      {open ? (
        <OpenCycleCard lotId={lot.id} cycle={open} strandedPicks={detail.strandedPicks} />
      ) : (
        <NextCycleCard detail={detail} />
      )}
      {watched.length > 0 && (
        <RowsCard>
          {watched.map((name) => (
            <Expandable
              key={name}
              title={t(`lots.detail.${name}`, { count: watchLists[name].length })}
              subtitle={t(`lots.detail.${name}Why`)}
            >
              <ItemRows filter={{ ids: watchLists[name] }} />
            </Expandable>
          ))}
        </RowsCard>
      )}
      <Card title={t('lots.detail.percentage')}>
        <Text testID="lowering">{lowering.explanation}</Text>
        {lowering.allowed && past.some(({ status }) => status === 'clean') && (
          <Button variant="outlined" label={t('lots.detail.lower')} testID="lower-percent" onPress={edit} />
        )}
      </Card>
      {past.length > 0 && <PastCyclesCard cycles={past} />}
      {detail.memberIds.length > 0 && (
        <RowsCard title={t('lots.columns.members')}>
          <ItemRows filter={{ lotId: lot.id }} testID="member" />
        </RowsCard>
      )}
      <Button
        variant="plain"
        tone="fail"
        icon="trash-outline"
        label={t('lots.detail.delete')}
        busy={command.pending}
        testID="delete-lot"
        onPress={remove}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ settings: { justifyContent: 'space-between', marginVertical: -SPACE.sm } });
