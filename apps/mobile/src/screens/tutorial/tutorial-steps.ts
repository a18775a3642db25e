import { StackActions } from '@react-navigation/native';
import type { TargetName } from '../../components/TutorialTarget';
import { navigationRef, openTab } from '../../navigation/navigation-ref';
import type { TabName } from '../../navigation/routes.types';

type StepName = Exclude<TargetName, 'Home' | 'Equipment'>;

export interface TutorialStep {
  name: StepName;
  /** Brings the step's screen to the front. */
  open(): void;
}

const onTab = (name: StepName, tab: TabName): TutorialStep => ({ name, open: () => openTab(tab) });

function onEquipment(name: StepName, equipmentId: string): TutorialStep {
  return {
    name,
    open() {
      if (navigationRef.getCurrentRoute()?.name === 'EquipmentDetail') return;
      navigationRef.dispatch(StackActions.push('EquipmentDetail', { equipmentId }));
    },
  };
}

/** An empty register has no item to show, so its tour is shorter. */
export function tutorialSteps(equipmentId: string | undefined): TutorialStep[] {
  return [
    onTab('counts', 'Home'),
    onTab('scan', 'Home'),
    onTab('search', 'Equipment'),
    ...(equipmentId ? [onEquipment('schedule', equipmentId), onEquipment('inspect', equipmentId)] : []),
    onTab('Lots', 'Lots'),
    onTab('Faults', 'Faults'),
    onTab('Settings', 'Settings'),
  ];
}
