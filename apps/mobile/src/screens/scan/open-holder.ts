import { getWalkRound, type Register } from '@hei/register';
import { CommonActions, StackActions } from '@react-navigation/native';
import { navigationRef } from '../../navigation/navigation-ref';
import { haptic } from '../../platform/haptics';
import type { TagRead } from './scan-machine';
import type { FoundTag } from './useTagReader';

/** One item's screen gives way to the next item's, so that a day of reads does not pile up behind Back. */
function showItem(name: 'InspectionForm' | 'EquipmentDetail', params: { equipmentId: string }): void {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const top = routes.at(-1);
  if (top?.name !== name) {
    // A second form for one item would overwrite the first one's draft.
    const beneath = name === 'InspectionForm' ? routes : top?.name === 'Scan' ? routes.slice(-2) : [];
    const goesBack = beneath.some((route) => route.name === name);
    return navigationRef.dispatch(goesBack ? StackActions.popTo(name, params) : StackActions.push(name, params));
  }
  const isShown = (top.params as typeof params).equipmentId === params.equipmentId;
  navigationRef.dispatch(isShown ? CommonActions.setParams(params) : StackActions.replace(name, params));
}

/** Opens the tag's item, or its form during a walk-round. False unless exactly one item in service has the tag. */
export async function openHolder(register: Register, { holders, isScan }: FoundTag): Promise<boolean> {
  const [holder, otherHolder] = holders;
  const opens = holder?.due && !otherHolder;
  haptic(opens ? 'success' : 'warning');
  if (!opens) return false;
  const params = { equipmentId: holder.equipment.id, scanned: isScan };
  const inRound = { ...params, inRound: true };
  if ((await getWalkRound(register))?.next) showItem('InspectionForm', inRound);
  else showItem('EquipmentDetail', params);
  return true;
}

// Not a route parameter, since an address must not be able to claim that a tag was read.
let handedOver: TagRead | undefined;

/** The Scan screen says why a tag opens nothing, and offers what to do with it. */
export function handOverToScan(read: TagRead): void {
  handedOver = read;
  navigationRef.dispatch(StackActions.push('Scan'));
}

export function takeHandedOverRead(): TagRead | undefined {
  const read = handedOver;
  handedOver = undefined;
  return read;
}
