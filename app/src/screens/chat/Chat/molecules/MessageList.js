import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { dayOf, millis } from '#rules/time.js';
import { ActionButton } from '../../../../atoms/ActionButton';
import { Txt } from '../../../../atoms/Txt';
import { useFormat } from '../../../../i18n/format';
import { SCROLLER } from '../../../../organisms/scroller';
import { SIZE, SPACE, useColors, useLayout } from '../../../../theme';
import { Bubble } from './Bubble';

const daySent = (message) => message && dayOf(millis(message.sentAt));

/** `messages` run newest first and the list is upside down, so it rests on the newest whatever the keyboard does. */
export function MessageList({ ref, query, thread, messages }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const { gutter } = useLayout();
  const loadOlder = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });

  const renderItem = ({ item, index }) => (
    <View>
      {daySent(item) === daySent(messages[index + 1]) ? null : (
        <Txt variant="label" tone="inkSoft" center style={styles.day}>
          {format.day(item.sentAt)}
        </Txt>
      )}
      <Bubble message={item} thread={thread} />
    </View>
  );
  const older = query.hasNextPage ? (
    <ActionButton variant="link" title={t('chat.older')} busy={query.isFetchingNextPage} onPress={loadOlder} />
  ) : null;
  return (
    <FlatList
      {...SCROLLER}
      ref={ref}
      inverted
      role="log"
      aria-label={t('screens.Messages')}
      data={messages}
      initialNumToRender={20}
      renderItem={renderItem}
      ListFooterComponent={older}
      onEndReached={() => query.isFetchNextPageError || loadOlder()}
      style={[styles.list, { borderColor: colors.hairline }]}
      contentContainerStyle={[styles.lane, { maxWidth: SIZE.reading + 2 * gutter, paddingHorizontal: gutter }]}
    />
  );
}

const styles = StyleSheet.create({
  // Upside down, the bottom edge is the one under the thread's buttons.
  list: { borderBottomWidth: 1, marginTop: SPACE.sm },
  lane: { width: '100%', alignSelf: 'center', paddingVertical: SPACE.md },
  day: { paddingVertical: SPACE.md },
});
