import { useState } from 'react';
import { useForm } from '../../../../hooks/form';

/** A form whose changes also go to the draft, so that leaving the screen or closing the app loses nothing. */
export function useDraftedForm(schema, saved, draft) {
  const names = Object.keys(saved);
  const drafted = names.filter((name) => name in draft.values).map((name) => [name, draft.values[name]]);
  const form = useForm(schema, { ...saved, ...Object.fromEntries(drafted) });
  const [restored, setRestored] = useState(drafted.length > 0);
  function change(changes) {
    form.change(changes);
    draft.keep(changes);
  }
  return {
    ...form,
    change,
    restored,
    field: (name) => ({ ...form.field(name), onChange: (next) => change({ [name]: next }) }),
    dropDraft: () => draft.drop(names),
    discard() {
      draft.drop(names);
      form.reset(saved);
      setRestored(false);
    },
  };
}
