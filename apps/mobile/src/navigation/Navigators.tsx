import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { TAB_NAMES } from './destinations';
import type { StackName, StackParams, TabParams } from './routes.types';
import { Scene } from './Scene';
import { STACK_ROUTES, TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();
const STACK_NAMES = Object.keys(STACK_ROUTES) as StackName[];

const inScene = ({ children }: { children: ReactNode }): ReactElement => <Scene>{children}</Scene>;
// In a browser this only stops the stack from hiding the screens beneath, which `Scene` does more cheaply.
const presentation = Platform.OS === 'web' ? 'transparentModal' : undefined;

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={inScene}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}

export function StackOverTabs(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, presentation }} screenLayout={inScene}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {STACK_NAMES.map((name) => (
        <Stack.Screen key={name} name={name} component={STACK_ROUTES[name].screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
