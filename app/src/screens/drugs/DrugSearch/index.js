import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Surface } from '../../../atoms/Surface';
import { TextBox } from '../../../atoms/TextBox';
import { useDrugMatches } from '../../../hooks/drugs';
import { ListRow } from '../../../molecules/ListRow';
import { ListPage } from '../../../organisms/ListPage';
import { Disclaimer } from '../molecules/Disclaimer';

export function DrugSearchScreen({ navigation }) {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const [typed, setTyped] = useState('');
  const { reference, matches } = useDrugMatches(typed);
  const empty = typed.trim()
    ? { icon: 'search', title: t('parts.noMatch'), hint: t('parts.noMatchHint') }
    : { icon: 'book-open', title: t('drugs.start'), hint: t('drugs.startHint') };
  return (
    <ListPage
      query={reference}
      items={matches}
      maxColumns={1}
      empty={empty}
      top={<TextBox icon="search" autoCorrect={false} label={t('drugs.search')} value={typed} onChange={setTyped} />}
      after={<Disclaimer />}
      renderItem={({ id, name, ingredient, uses }) => (
        <Surface onPress={() => navigation.navigate('DrugPage', { drugId: id })}>
          <ListRow
            icon="pill"
            tone="violet"
            title={name[language]}
            detail={ingredient[language]}
            note={uses[0]?.[language]}
          />
        </Surface>
      )}
    />
  );
}
