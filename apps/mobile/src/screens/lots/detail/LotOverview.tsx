import type { LotDetail } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Callout,
  Card,
  Columns,
  Deferred,
  IconButton,
  RowsCard,
  Screen,
  Stack,
  Text,
  Tiles,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsWide } from '../../../hooks/useIsWide';
import { DeleteLotButton } from './DeleteLotButton';
import { ItemRows } from './ItemRows';
import { NextCycleCard } from './NextCycleCard';
import { OpenCycleCard } from './OpenCycleCard';
import { PastCyclesCard } from './PastCyclesCard';
import { WatchLists } from './WatchLists';
import { SavePdfButton } from '../../../features/documents/SavePdfButton';

export function LotOverview({ detail }: { detail: LotDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { lot, lowering, cycles, eligibility, openCycle: open } = detail;
  const past = cycles.filter(({ status }) => status !== 'open');
  const edit = (): void => navigation.navigate('LotEdit', { lotId: lot.id });
  const editing = {
    icon: 'create-outline',
    label: t('common.edit'),
    needs: 'manage-lots',
    testID: 'edit-lot',
    onPress: edit,
  } as const;
  const searchMembers = (): void => navigation.push('EquipmentList', { lotId: lot.id });

  return (
    <Screen
      title={lot.name}
      subtitle={detail.siteName}
      width="table"
      testID="lot-detail"
      actions={useIsWide() ? <Button variant="outlined" {...editing} /> : <IconButton {...editing} />}
    >
      <Columns minWidth={380}>
        <Stack>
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
          {eligibility.length > 0 && (
            <Callout tone="fail" title={t('lots.detail.ineligible')} testID="ineligible">
              {eligibility.map(({ code, message }) => (
                <Text key={code}>{message}</Text>
              ))}
              <Text>{t('lots.detail.mend')}</Text>
            </Callout>
          )}
          {detail.isHeld && !lowering.allowed && (
            <Callout tone="warning" title={t('lots.detail.heldTitle')} message={t('lots.detail.held')} testID="held" />
          )}
          {open ? <OpenCycleCard lotId={lot.id} cycle={open} /> : <NextCycleCard detail={detail} />}
          <WatchLists detail={detail} />
          <Card title={t('lots.detail.percentage')}>
            <Text>{t('lots.detail.interval', { count: lot.intervalMonths })}</Text>
            <Text testID="lowering">{lowering.explanation}</Text>
            {lowering.allowed && past.some(({ status }) => status === 'clean') && (
              <Button
                variant="outlined"
                label={t('lots.detail.lower')}
                needs="manage-lots"
                testID="lower-percent"
                onPress={edit}
              />
            )}
          </Card>
        </Stack>
        <Deferred>
          <Stack>
            {past.length > 0 && <PastCyclesCard cycles={past} />}
            {detail.memberIds.length > 0 && (
              <RowsCard title={t('lots.columns.members')}>
                <ItemRows filter={{ lotId: lot.id }} testID="member" />
              </RowsCard>
            )}
            <SavePdfButton kind="lot" id={lot.id} />
            <DeleteLotButton lot={lot} hasOpenCycle={open !== undefined} />
          </Stack>
        </Deferred>
      </Columns>
    </Screen>
  );
}
