import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE, useColors } from '../theme';

export function Spinner({ inline, tone = 'brand' }) {
  const { t } = useTranslation();
  const colors = useColors();
  const own = inline ? { 'aria-hidden': true } : { size: 'large', style: styles.alone };
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[tone]} {...own} />;
}

const styles = StyleSheet.create({ alone: { flexGrow: 1, padding: SPACE.xxl } });
