import type { ReactElement } from 'react';
import { getEquipmentAsAt, type PastItem } from '@hei/register';
import { formatDay, t, type Day } from '@hei/shared';
import { Button, Dialog, Divided, dotted, FactRow, QueryView, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';

/** Why an item was due when it was. */
export function PastItemDialog({ item, day, onClose }: { item: PastItem; day: Day; onClose(): void }): ReactElement {
  const navigation = useAppNavigation();
  const query = useRegisterQuery(getEquipmentAsAt, item.id, day);
  function openToday(): void {
    onClose();
    navigation.navigate('EquipmentDetail', { equipmentId: item.id });
  }
  return (
    <Dialog
      large
      title={t('asAt.itemOn', { tagNo: item.tagNo, day: formatDay(day) })}
      testID="past-item"
      onDismiss={onClose}
      actions={
        <>
          <Button variant="plain" label={t('asAt.openToday')} onPress={openToday} />
          <Button label={t('asAt.close')} testID="past-item-close" onPress={onClose} />
        </>
      }
    >
      <QueryView query={query}>
        {({ due, schedule, inspections, openFaults }) => {
          const last = inspections.find(({ applies, voided }) => applies && !voided);
          return (
            <>
              <Text variant="strong" testID="past-explanation">
                {due?.explanation}
              </Text>
              <Divided>
                <FactRow
                  label={t('reports.column.area')}
                  value={dotted(
                    item.areaName,
                    item.zone === undefined ? undefined : t('terms.zone', { zone: item.zone }),
                  )}
                />
                <FactRow label={t('reports.column.band')} value={t(`terms.band.${schedule.band}`)} />
                <FactRow label={t('asAt.interval')} value={t('terms.months', { count: schedule.intervalMonths })} />
                <FactRow label={t('reports.column.lot')} value={item.lotName ?? t('asAt.none')} />
                <FactRow label={t('asAt.suitability')} value={t(`equipmentList.suitability.${item.suitability}`)} />
                <FactRow
                  label={t('asAt.lastInspection')}
                  value={
                    last
                      ? dotted(t(`terms.grade.${last.grade}`), formatDay(last.performedOn), last.inspector)
                      : t('asAt.none')
                  }
                />
                {openFaults.map(({ id, title, severity }) => (
                  <FactRow
                    key={id}
                    label={t('asAt.openFault')}
                    value={dotted(t(`terms.severity.${severity}`), title)}
                  />
                ))}
              </Divided>
            </>
          );
        }}
      </QueryView>
    </Dialog>
  );
}
