import { StackActions } from '@react-navigation/native';
import type { TargetName } from '../../components/TutorialTarget';
import { navigationRef, openTab } from '../../navigation/navigation-ref';
import type { StackName, TabName } from '../../navigation/routes.types';

type StepName = Exclude<TargetName, 'Home' | 'Equipment'>;

export interface TutorialStep {
  name: StepName;
  /** Brings the step's screen to the front. */
  open(): void;
}

const isOn = (screen: string): boolean => navigationRef.getCurrentRoute()?.name === screen;

function onTab(name: StepName, tab: TabName): TutorialStep {
  return { name, open: () => void (isOn(tab) || openTab(tab)) };
}

function onScreen(name: StepName, screen: StackName, params?: object): TutorialStep {
  return {
    name,
    open() {
      if (isOn(screen)) return;
      // One screen at a time lies over the tabs, so no target has a hidden twin.
      const action = navigationRef.getRootState()?.index ? 'replace' : 'push';
      navigationRef.dispatch(StackActions[action](screen, params));
    },
  };
}

/** An empty register has nothing to show or plan, so its tour is shorter. */
export function tutorialSteps(equipmentId: string | undefined): TutorialStep[] {
  const withEquipment = (...steps: TutorialStep[]): TutorialStep[] => (equipmentId ? steps : []);
  return [
    onTab('counts', 'Home'),
    onTab('scan', 'Home'),
    onTab('search', 'Equipment'),
    ...withEquipment(
      onScreen('schedule', 'EquipmentDetail', { equipmentId }),
      onScreen('inspect', 'EquipmentDetail', { equipmentId }),
    ),
    onTab('Lots', 'Lots'),
    onTab('Faults', 'Faults'),
    ...withEquipment(onScreen('dashboard', 'Dashboard'), onScreen('plan', 'Plan'), onScreen('packs', 'WorkPacks')),
    onTab('Settings', 'Settings'),
  ];
}
