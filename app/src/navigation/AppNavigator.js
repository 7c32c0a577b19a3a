import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ON_WEB } from '../config/environment';
import { screenNamed, screensOf } from '../config/screens';
import { useUser } from '../hooks/account';
import { useColors, useLayout, useScheme } from '../theme';
import { useStore } from '../utils/store';
import { ScreenBar, ScreenBody, TabMenu } from './frame';
import { wantedPath } from './links';
import { linkConfig, navigationRef, openScreen, routeIdentity, routeOfPath } from './routes';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const WITH_BAR = { header: (props) => <ScreenBar {...props} /> };
const inBody = ({ route, children }) => <ScreenBody name={route.name}>{children}</ScreenBody>;

function TabScreens() {
  const { tabs } = screensOf(useUser().role);
  const { hasRail } = useLayout();
  const tabBar = ({ state }) => (hasRail ? null : <TabMenu tabs={tabs} active={state.routes[state.index].name} />);
  return (
    <Tab.Navigator
      backBehavior={ON_WEB ? 'fullHistory' : 'firstRoute'}
      screenOptions={WITH_BAR}
      screenLayout={inBody}
      tabBar={tabBar}
    >
      {tabs.map((row) => (
        <Tab.Screen key={row.name} name={row.name} getComponent={row.load} />
      ))}
    </Tab.Navigator>
  );
}

function useNavigationTheme() {
  const dark = useScheme() === 'dark';
  const { page, bar, ink, brand } = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: page, card: bar, text: ink, primary: brand },
    }),
    [dark, page, bar, ink, brand],
  );
}

function useWantedPath(ready, role) {
  const path = useStore(wantedPath);
  useEffect(() => {
    if (!ready || !path) return;
    const { name, params } = routeOfPath(path, role);
    wantedPath.set(null);
    openScreen(name, params);
  }, [ready, path, role]);
}

/** The rail stands outside the stack, so that it stays beside pushed screens. */
export function AppNavigator({ firstRun }) {
  const { role } = useUser();
  const { hasRail } = useLayout();
  const { tabs, pushed } = screensOf(role);
  const [place, setPlace] = useState(null);
  const linking = useMemo(() => ({ enabled: ON_WEB, prefixes: [], config: linkConfig(role) }), [role]);
  useWantedPath(Boolean(place), role);

  function notePlace() {
    const tabState = navigationRef.getRootState()?.routes.find((route) => route.name === 'Tabs')?.state;
    setPlace({
      tab: tabState?.routes[tabState.index ?? 0].name,
      bare: screenNamed(navigationRef.getCurrentRoute()?.name)?.bare,
    });
  }

  function start() {
    notePlace();
    if (firstRun && role === 'expert' && navigationRef.getCurrentRoute().name === tabs[0].name)
      openScreen('ExpertOnboarding');
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={start}
      onStateChange={notePlace}
    >
      <View style={styles.frame}>
        {hasRail && !place?.bare ? <TabMenu docked tabs={tabs} active={place?.tab ?? tabs[0].name} /> : null}
        <View style={styles.stack}>
          <Stack.Navigator screenOptions={WITH_BAR}>
            <Stack.Screen name="Tabs" component={TabScreens} options={{ headerShown: false }} />
            {pushed.map((row) => (
              <Stack.Screen
                key={row.name}
                name={row.name}
                getComponent={row.load}
                getId={routeIdentity(row.path)}
                layout={inBody}
                options={{ headerShown: !row.bare }}
              />
            ))}
          </Stack.Navigator>
        </View>
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' }, stack: { flex: 1, minWidth: 0 } });
