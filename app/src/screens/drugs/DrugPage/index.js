import { useTranslation } from 'react-i18next';
import { drugDetail } from '#rules/drugs/describe.js';
import { ActionButton } from '../../../atoms/ActionButton';
import { Surface } from '../../../atoms/Surface';
import { Txt } from '../../../atoms/Txt';
import { useDrugReference } from '../../../hooks/drugs';
import { BlankSlate } from '../../../molecules/BlankSlate';
import { FactRow } from '../../../molecules/FactRow';
import { QueryState } from '../../../molecules/QueryState';
import { Section } from '../../../molecules/Section';
import { Page } from '../../../organisms/Page';
import { Disclaimer } from '../molecules/Disclaimer';

export function DrugPageScreen({ route, navigation }) {
  const { t, i18n } = useTranslation();
  const reference = useDrugReference();
  const found = reference.data?.byId.get(Number(route.params.drugId));
  if (!found) {
    return (
      <Page>
        <QueryState query={reference}>{() => <BlankSlate icon="search" title={t('drugs.missing')} />}</QueryState>
      </Page>
    );
  }

  const drug = drugDetail(found, i18n.language);
  const facts = Object.entries({ ingredient: drug.activeIngredient, form: drug.form, atc: drug.atcCode });
  const add = () => navigation.navigate('MedicationForm', { drugId: drug.id });
  return (
    <Page footer={<ActionButton icon="plus" title={t('drugs.addToMine')} onPress={add} />}>
      <Surface>
        <Txt variant="title" level={2}>
          {drug.name}
        </Txt>
        {facts.map(([key, value]) => (value ? <FactRow key={key} label={t(`drugs.${key}`)} value={value} /> : null))}
      </Surface>
      <Section title={t('drugs.uses')}>
        <Surface>
          {drug.diseases.length ? null : <Txt tone="inkSoft">{t('drugs.noUses')}</Txt>}
          {drug.diseases.map((disease) => (
            <Txt key={disease}>{disease}</Txt>
          ))}
        </Surface>
      </Section>
      <Disclaimer />
    </Page>
  );
}
