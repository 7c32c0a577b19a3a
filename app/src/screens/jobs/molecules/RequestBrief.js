import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../atoms/Flex';
import { Glyph } from '../../../atoms/Glyph';
import { Txt } from '../../../atoms/Txt';
import { CATEGORY_LOOKS, MODE_ICONS } from '../../../constants/looks';
import { useFormat } from '../../../i18n/format';
import { ListRow } from '../../../molecules/ListRow';

export const joined = (...parts) => parts.filter(Boolean).join(' · ');

export function BriefLine({ icon, text }) {
  if (!text) return null;
  return (
    <Row top>
      <Glyph name={icon} size={16} tone="inkFaint" style={styles.mark} />
      <Txt tone="inkSoft">{text}</Txt>
    </Row>
  );
}

/** What an expert needs to know to answer a request. `short` cuts the need to three lines. */
export function RequestBrief({ request, short, after }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { category, mode, careFor, ageBand } = request;
  const place = [request.district, request.city].filter(Boolean).join(', ');
  const times = request.preferredTimes.map((part) => t(`timesOfDay.${part}`)).join(', ');
  const person = joined(careFor && t(`feed.careFor.${careFor}`), ageBand && t('feed.age', { band: ageBand }));
  return (
    <>
      <ListRow
        {...CATEGORY_LOOKS[category]}
        title={request.clientName}
        detail={joined(t(`categories.${category}`), format.ago(request.createdAt))}
        after={after}
      />
      <Txt numberOfLines={short ? 3 : undefined}>{request.need}</Txt>
      <Column gap="xs">
        <BriefLine icon={MODE_ICONS[mode]} text={joined(t(`modes.${mode}`), place)} />
        <BriefLine icon="calendar" text={joined(format.dateRange(request.windowStart, request.windowEnd), times)} />
        <BriefLine icon="user" text={person} />
        <BriefLine icon="wallet-outline" text={request.budgetNote} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ mark: { marginTop: 3 } });
