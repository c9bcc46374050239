import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { View } from 'react-native';

import { renderRouteBoundary } from '../../src/navigation/RouteBoundary';
import { DETAIL_SCREENS, MODAL_SCREENS } from '../../src/navigation/screens';
import { TABS } from '../../src/navigation/tabs';

const Stack = createNativeStackNavigator();
const SCREENS = [
  ['Main', () => <View />],
  ...TABS.map(tab => [tab.firstRouteName, tab.FirstScreen]),
  ...DETAIL_SCREENS,
  ...MODAL_SCREENS,
];

/** One flat stack of every screen, which mounts much faster than the app's nested navigators. */
export function ScreenHost({ route }) {
  return (
    <NavigationContainer initialState={{ routes: [{ name: 'Main' }, route] }}>
      <Stack.Navigator screenLayout={renderRouteBoundary}>
        {SCREENS.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
