import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ON_WEB } from '../config/environment';
import { screenNamed } from '../config/screens';
import { useUser } from '../hooks/account';
import { useOnline } from '../hooks/connection';
import { useUnreadNoticeCount } from '../hooks/notifications';
import { AppBar } from '../organisms/AppBar';
import { NavLink, NavRail } from '../organisms/NavRail';
import { PageEdges } from '../organisms/Page';
import { DocumentTitle } from '../seo/DocumentTitle';
import { useLayout } from '../theme';
import { openScreen } from './routes';

export function ScreenBar({ route, options, navigation, back }) {
  const { t } = useTranslation();
  const user = useUser();
  const unread = useUnreadNoticeCount();
  const connected = useOnline();
  if (!useIsFocused() && ON_WEB) return null;
  return (
    <AppBar
      title={options.title ?? t(`screens.${route.name}`)}
      user={user}
      unread={unread}
      offline={!connected}
      onBack={back && (() => navigation.goBack())}
      onBell={() => openScreen('Notifications')}
      onPortrait={() => openScreen('Settings')}
    />
  );
}

export function ScreenBody({ name, children }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const { hasRail } = useLayout();
  const { tab, bare } = screenNamed(name);
  const edges = useMemo(() => ({ barAbove: !bare, tabsBelow: Boolean(tab) && !hasRail }), [bare, tab, hasRail]);
  // In a browser a covered tab would otherwise still take keyboard focus.
  return (
    <View style={ON_WEB && !focused ? styles.hidden : styles.fill}>
      {focused ? <DocumentTitle title={t(`screens.${name}`)} /> : null}
      <PageEdges value={edges}>{children}</PageEdges>
    </View>
  );
}

function TabLink({ row: { name, path, tab, useCount = () => 0 }, ...link }) {
  const { t } = useTranslation();
  return (
    <NavLink
      {...link}
      title={t(`screens.${name}`)}
      icon={tab}
      href={`/${path}`}
      count={useCount()}
      onPress={() => openScreen(name)}
    />
  );
}

export function TabMenu({ tabs, active, docked }) {
  return (
    <NavRail docked={docked}>
      {tabs.map((row) => (
        <TabLink key={row.name} row={row} docked={docked} active={row.name === active} />
      ))}
    </NavRail>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
