function ListedExpert({ expert, category, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wanted = category ? [category] : expert.categories;
  const prices = expert.basePrices.filter((row) => wanted.includes(serviceById(row.service).category)).map((row) => row.priceTRY);
  return (
    <Surface grow onPress={onPress}>
      <ExpertIdentity expert={expert} />
      <Txt tone="inkSoft" numberOfLines={2} style={styles.bio}>{expert.bio}</Txt>
      <Divider />
      <Row spread wrap>
        <Row gap="xs" style={styles.cities}>
          <Glyph name="map-pin" size={14} tone="inkFaint" />
          <Txt variant="caption" tone="inkSoft">{cityList(expert.cities)}</Txt>
        </Row>
        {prices.length ? (
          <Row gap="xs">
            <Txt variant="caption" tone="inkSoft">{t('experts.from')}</Txt>
            <Txt variant="heading">{format.lira(Math.min(...prices))}</Txt>
          </Row>
        ) : null}
      </Row>
    </Surface>
  );
}

function NearbyCities({ filters, onPick }) {
  const { t } = useTranslation();
  const nearby = useNearbyCities(filters).data ?? [];
  return (
    <Column style={styles.nearby}>
      <BlankSlate icon="map" title={t('experts.tryNearby')} hint={t(filters.category ? 'experts.noneInCategory' : 'experts.noneInCity', { city: filters.city })} />
      {nearby.map(({ city, km, count }) => (
        <Surface key={city} flush>
          <ListRow icon="map-pin" title={city} detail={t('experts.nearby', { km, count })} onPress={() => onPick(city)} />
        </Surface>
      ))}
    </Column>
  );
}

export function ExpertsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const [chosenCity, setCity] = useState();
  const [category, setCategory] = useState('');
  const filters = { city: chosenCity ?? user.city, category: category || undefined };
  const query = useListedExperts(filters);
  const categories = [{ value: '', label: t('common.all') }, ...CATEGORY_IDS.map((value) => ({ value, label: t(`categories.${value}`) }))];
  const header = (
    <Row wrap top gap="cards">
      <PickerField label={t('common.city')} options={PROVINCES} value={filters.city} onChange={setCity} style={styles.filter} />
      <PickerField label={t('experts.category')} options={categories} value={category} onChange={setCategory} style={styles.filter} />
    </Row>
  );
  return (
    <ListPage query={query} header={header}
      after={query.data?.pages[0].items.length === 0 ? <NearbyCities filters={filters} onPick={setCity} /> : null}
      renderItem={(expert) => <ListedExpert expert={expert} category={category} onPress={() => navigation.navigate('ExpertProfile', { expertId: expert.id })} />} />
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 1, flexBasis: 150, maxWidth: 360 },
  bio: { flexGrow: 1 },
  cities: { flexShrink: 1 },
  nearby: { width: '100%', maxWidth: SIZE.signIn, alignSelf: 'center' },
});
