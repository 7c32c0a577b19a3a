import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph } from '../atoms/Glyph';
import { Surface } from '../atoms/Surface';
import { Txt } from '../atoms/Txt';
import { SIZE, SPACE, useColors } from '../theme';
import { useStore } from '../utils/store';
import { shownToast } from '../utils/toast';

const SHOWN_MS = 5000;
const ICONS = { green: 'check-circle', red: 'alert-circle' };

export function ToastHost() {
  const toast = useStore(shownToast);
  const colors = useColors();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => shownToast.set(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function follow() {
    shownToast.set(null);
    toast.onPress();
  }

  return (
    <View role="status" style={[styles.host, { top: insets.top + SIZE.bar + SPACE.sm }]}>
      {toast ? (
        <Surface
          tone={toast.tone}
          onPress={toast.onPress && follow}
          style={[styles.toast, !toast.onPress && styles.passive, { borderColor: colors[toast.tone] }]}
        >
          <Glyph name={ICONS[toast.tone] ?? 'bell'} tone={toast.tone} />
          <Txt variant="strong" tone={toast.tone}>
            {toast.text}
          </Txt>
        </Surface>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', paddingVertical: SPACE.md },
  passive: { pointerEvents: 'none' },
});
