import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../../atoms/Flex';
import { Surface } from '../../../../atoms/Surface';
import { TextBox } from '../../../../atoms/TextBox';
import { useDrugMatches } from '../../../../hooks/drugs';
import { ListRow } from '../../../../molecules/ListRow';

const SUGGESTIONS = 6;

/** Free text, with the reference's best matches under it. Typing after a choice makes it free text again. */
export function DrugNameField({ form }) {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const [typed, setTyped] = useState('');
  const { matches } = useDrugMatches(typed);

  function change(name, drugId) {
    setTyped(drugId ? '' : name);
    form.change({ name, drugId });
  }

  return (
    <Column>
      <TextBox
        {...form.field('name')}
        onChange={(name) => change(name)}
        icon="search"
        autoCorrect={false}
        label={t('medications.name')}
        hint={t('medications.nameHint')}
      />
      {matches.length ? (
        <Surface flush>
          {matches.slice(0, SUGGESTIONS).map(({ id, name, ingredient }) => (
            <ListRow
              key={id}
              title={name[language]}
              detail={ingredient[language]}
              after={null}
              onPress={() => change(name[language], id)}
            />
          ))}
        </Surface>
      ) : null}
    </Column>
  );
}
