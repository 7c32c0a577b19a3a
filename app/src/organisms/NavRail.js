import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../atoms/BrandMark';
import { CountBubble } from '../atoms/CountBubble';
import { Row } from '../atoms/Flex';
import { Glyph } from '../atoms/Glyph';
import { Tappable } from '../atoms/Tappable';
import { Txt } from '../atoms/Txt';
import { ON_WEB } from '../config/environment';
import { RADIUS, SIZE, SPACE, useColors } from '../theme';

/** The main menu: a side rail when `docked`, and bottom tabs otherwise. Its children are NavLinks. */
export function NavRail({ docked, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const look = { backgroundColor: colors.bar, borderColor: colors.hairline, paddingBottom: insets.bottom };
  return (
    <View
      role="navigation"
      aria-label={t('parts.menu')}
      style={[docked ? [styles.rail, { paddingTop: insets.top }] : styles.tabs, look]}
    >
      {docked ? (
        <Row gap="cards" style={styles.brand}>
          <BrandMark size={32} />
          <Txt variant="title">{t('common.appName')}</Txt>
        </Row>
      ) : null}
      {children}
    </View>
  );
}

export function NavLink({ docked, title, icon, href, count, active, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const tone = active ? 'brand' : 'inkSoft';
  const tint = active && { backgroundColor: colors.brandTint };

  function follow(event) {
    if (event?.metaKey || event?.ctrlKey) return;
    event?.preventDefault();
    onPress();
  }

  return (
    <Tappable
      role="link"
      label={count ? t('parts.unread', { label: title, amount: count }) : title}
      {...(ON_WEB
        ? { href, 'aria-current': active ? 'page' : undefined, dataSet: { focus: 'inside' } }
        : { 'aria-selected': active })}
      onPress={follow}
      style={docked ? [styles.row, tint] : styles.tab}
    >
      <View style={!docked && [styles.tabIcon, tint]}>
        <Glyph name={icon} tone={tone} />
      </View>
      <Txt
        variant={docked ? 'strong' : 'tab'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={docked ? 2 : 1}
        style={docked ? styles.rowTitle : styles.tabTitle}
      >
        {title}
      </Txt>
      <CountBubble count={count} style={!docked && styles.tabCount} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  rail: { width: SIZE.rail, gap: SPACE.xs, paddingHorizontal: SPACE.md, borderRightWidth: 1 },
  brand: { minHeight: SIZE.bar, paddingHorizontal: SPACE.sm, marginBottom: SPACE.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
  rowTitle: { flex: 1 },
  tabs: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    minWidth: 0,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
    paddingVertical: SPACE.xs,
  },
  tabIcon: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderRadius: RADIUS.round },
  tabTitle: { maxWidth: '100%' },
  tabCount: { position: 'absolute', top: SPACE.xxs, left: '55%' },
});
