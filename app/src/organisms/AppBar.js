import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../atoms/BrandMark';
import { Row } from '../atoms/Flex';
import { Glyph } from '../atoms/Glyph';
import { GlyphButton } from '../atoms/GlyphButton';
import { Portrait } from '../atoms/Portrait';
import { Tappable } from '../atoms/Tappable';
import { Txt } from '../atoms/Txt';
import { RADIUS, SIZE, SPACE, useColors, useLayout } from '../theme';

export function AppBar({ title, user, unread, offline, onBack, onBell, onPortrait }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { hasRail } = useLayout();
  return (
    <View
      role="banner"
      style={[styles.bar, { paddingTop: insets.top, backgroundColor: colors.bar, borderColor: colors.hairline }]}
    >
      <View style={styles.row}>
        <View style={styles.start}>
          {onBack ? (
            <GlyphButton icon="arrow-left" tone="ink" label={t('common.back')} onPress={onBack} />
          ) : hasRail ? null : (
            <View style={styles.square}>
              <BrandMark size={30} />
            </View>
          )}
        </View>
        <Txt variant="heading" level={1} center numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Txt>
        <View style={styles.end}>
          <GlyphButton icon="bell" label={t('screens.Notifications')} count={unread} onPress={onBell} />
          <Tappable onPress={onPortrait} style={styles.square}>
            <Portrait label={t('screens.Settings')} name={user.name} photo={user.photoUrl} size={34} />
          </Tappable>
        </View>
      </View>
      {offline ? (
        <Row role="status" style={[styles.offline, { backgroundColor: colors.amberTint }]}>
          <Glyph name="wifi-off" size={14} tone="amber" />
          <Txt variant="label" tone="amber">
            {t('errors.offline')}
          </Txt>
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: SIZE.bar - 1, paddingHorizontal: SPACE.sm },
  // The start gives way before the title does, so a long title leans left rather than being cut.
  start: { flexGrow: 1, flexBasis: 0, minWidth: SIZE.touch },
  end: { flexGrow: 1, flexBasis: 0, minWidth: 2 * SIZE.touch, flexDirection: 'row', justifyContent: 'flex-end' },
  title: { paddingHorizontal: SPACE.xs },
  square: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  offline: { justifyContent: 'center', padding: SPACE.xs },
});
