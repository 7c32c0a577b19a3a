/** A drug as lists show it, in 'tr' or 'en'. */
export const drugSummary = ({ id, name, ingredient, form }, language) => ({
  id,
  name: name[language],
  activeIngredient: ingredient[language],
  form: form[language],
});

export const drugDetail = (drug, language) => ({
  ...drugSummary(drug, language),
  atcCode: drug.atc,
  diseases: drug.uses.map((use) => use[language]),
});
