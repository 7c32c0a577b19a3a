import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../atoms/Flex';
import { Portrait } from '../../../atoms/Portrait';
import { StatusPill } from '../../../atoms/StatusPill';
import { Txt } from '../../../atoms/Txt';
import { RatingSummary } from '../../../molecules/Stars';

const NAMED_CITIES = 3;

export function cityList(cities) {
  const more = cities.length - NAMED_CITIES;
  return cities.slice(0, NAMED_CITIES).join(', ') + (more > 0 ? ` +${more}` : '');
}

/** Who an expert is: portrait, name, professions, rating and marks. `large` heads a page. */
export function ExpertIdentity({ expert, large }) {
  const { t } = useTranslation();
  return (
    <Row top wrap gap={large ? 'lg' : 'md'}>
      <Portrait name={expert.name} photo={expert.photoUrl} size={large ? 80 : 56} />
      <Column gap="xs" style={styles.words}>
        <Txt variant={large ? 'title' : 'heading'} level={large ? 2 : undefined}>
          {expert.name}
        </Txt>
        <Txt variant={large ? 'body' : 'caption'} tone="inkSoft">
          {expert.categories.map((id) => t(`categories.${id}`)).join(' · ')}
        </Txt>
        <Row wrap>
          {expert.verified ? <StatusPill tone="green" icon="check-decagram" text={t('common.verified')} /> : null}
          {expert.sample ? <StatusPill text={t('experts.sample')} /> : null}
          {expert.ratingCount ? <RatingSummary average={expert.ratingAvg} count={expert.ratingCount} /> : null}
        </Row>
      </Column>
    </Row>
  );
}

// Where the words have less room than this, they drop under the portrait, so that large text breaks no word.
const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 190 } });
