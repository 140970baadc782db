import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AdminTab } from '../screens/Admin/AdminTab';
import { GaragesTab } from '../screens/Garages/GaragesTab';
import { HistoryTab } from '../screens/History/HistoryTab';
import { ProfileTab } from '../screens/Profile/ProfileTab';
import { ScanTab } from '../screens/Scan/ScanTab';
import { useMeQuery } from '../services/accounts';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const isOperator = useMeQuery().data?.role === 'operator';
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Garages" component={GaragesTab} />
      {isOperator && <Tab.Screen name="Admin" component={AdminTab} />}
      <Tab.Screen name="Scan" component={ScanTab} />
      <Tab.Screen name="History" component={HistoryTab} />
      <Tab.Screen name="Profile" component={ProfileTab} />
    </Tab.Navigator>
  );
}
