import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../atoms/BrandMark';
import { Column } from '../atoms/Flex';
import { Surface } from '../atoms/Surface';
import { Txt } from '../atoms/Txt';
import { DocumentTitle } from '../seo/DocumentTitle';
import { RADIUS, SPACE, useColors } from '../theme';
import { Page } from './Page';

/** The page of the steps before the app proper: the brand above one card. */
export function EntryPage({ title, tagline, below, children }) {
  const { t } = useTranslation();
  const tint = { backgroundColor: useColors().brand };
  const backdrop = (
    <View style={styles.backdrop}>
      <View style={[styles.circle, styles.upper, tint]} />
      <View style={[styles.circle, styles.lower, tint]} />
    </View>
  );
  return (
    <Page width="signIn" centred backdrop={backdrop}>
      <DocumentTitle title={title} />
      <Column gap="sm" center style={styles.brand}>
        <BrandMark size={56} />
        <Txt variant="hero">{t('common.appName')}</Txt>
        {tagline ? (
          <Txt tone="inkSoft" center style={styles.tagline}>
            {tagline}
          </Txt>
        ) : null}
      </Column>
      <Surface gap="lg" style={styles.card}>
        <Txt variant="title" level={1}>
          {title}
        </Txt>
        {children}
      </Surface>
      {below}
    </Page>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFillObject, overflow: 'hidden' },
  circle: { position: 'absolute', width: 320, height: 320, borderRadius: RADIUS.round, opacity: 0.07 },
  upper: { top: -140, right: -120 },
  lower: { bottom: -160, left: -130 },
  brand: { paddingVertical: SPACE.sm },
  tagline: { maxWidth: 320 },
  card: { padding: SPACE.xl },
});
