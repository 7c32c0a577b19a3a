import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROVINCES } from '#rules/places.js';
import { Column } from '../../../atoms/Flex';
import { Spinner } from '../../../atoms/Spinner';
import { Surface } from '../../../atoms/Surface';
import { Txt } from '../../../atoms/Txt';
import { useChangeMe, useUser } from '../../../hooks/account';
import { FailureNotice } from '../../../molecules/Notice';
import { matchingOptions, OptionList, SearchBox } from '../../../organisms/OptionSearch';
import { Page } from '../../../organisms/Page';
import { DocumentTitle } from '../../../seo/DocumentTitle';

// The three largest cities lead the list.
const LARGEST = ['İstanbul', 'Ankara', 'İzmir'];

function CityChoice({ heading, onSaved }) {
  const { t } = useTranslation();
  const user = useUser();
  const changeMe = useChangeMe();
  const [typed, setTyped] = useState('');
  const found = matchingOptions([...new Set([user.city, ...LARGEST, ...PROVINCES])].filter(Boolean), typed);
  const pick = (city) => changeMe.isPending || changeMe.mutate({ city }, { onSuccess: onSaved });
  const top = (
    <>
      {heading}
      <SearchBox
        label={t('cities.search')}
        value={typed}
        onChange={setTyped}
        after={changeMe.isPending ? <Spinner inline /> : null}
        onSubmitEditing={() => found.length === 1 && pick(found[0].value)}
      />
      <FailureNotice error={changeMe.error} />
    </>
  );
  return (
    <Page width="signIn" top={top}>
      <Surface flush>
        <OptionList
          label={t('common.city')}
          options={found}
          chosen={[changeMe.isPending ? changeMe.variables.city : user.city]}
          onPick={pick}
        />
      </Surface>
    </Page>
  );
}

export function FirstCityScreen() {
  const { t } = useTranslation();
  const heading = (
    <Column gap="xs">
      <DocumentTitle title={t('screens.CityPicker')} />
      <Txt variant="hero" level={1}>
        {t('cities.title')}
      </Txt>
      <Txt tone="inkSoft">{t('cities.hint')}</Txt>
    </Column>
  );
  return <CityChoice heading={heading} />;
}

export function CityPickerScreen({ navigation }) {
  return <CityChoice onSaved={() => navigation.goBack()} />;
}
