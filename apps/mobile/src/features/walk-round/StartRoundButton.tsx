import {
  getNextStop,
  getWalkRound,
  listDueIds,
  startWalkRound,
  type EquipmentFilter,
  type WalkRound,
} from '@hei/register';
import { StackActions } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';

/** The next item's form, or the summary once none is left. */
export function nextStopRoute(equipmentId: string | undefined): {
  name: 'InspectionForm' | 'WalkRound';
  params?: object;
} {
  if (!equipmentId) return { name: 'WalkRound' };
  return { name: 'InspectionForm', params: { equipmentId, inRound: true } };
}

interface Props extends Pick<ComponentProps<typeof Button>, 'variant'> {
  name: string;
  /** A filter gives those of its items that are due. A list of ids is walked whole, in its order. */
  items: EquipmentFilter | string[];
}

export function StartRoundButton({ name, items, variant = 'outlined' }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { run, pending } = useCommand();

  function mayEnd(current: WalkRound): Promise<boolean> {
    return confirm({
      title: t('walkRound.replaceTitle'),
      message: t('walkRound.left', { name: current.name, count: current.waiting }),
      confirmLabel: t('walkRound.replace'),
    });
  }

  const start = (): Promise<unknown> =>
    run(async (register) => {
      const ids = Array.isArray(items) ? items : await listDueIds(register, items);
      if (ids.length === 0)
        return void confirm({ title: t('walkRound.nothingDueTitle'), message: t('walkRound.nothingDue') });
      const current = await getWalkRound(register);
      if (current?.next && !(await mayEnd(current))) return;
      await startWalkRound(register, name, ids);
      const first = nextStopRoute(await getNextStop(register));
      navigation.dispatch(StackActions.push(first.name, first.params));
    });

  return (
    <Button
      needs="inspect"
      variant={variant}
      icon="walk"
      label={t('walkRound.start')}
      busy={pending}
      testID="start-round"
      onPress={start}
    />
  );
}
