import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../atoms/ActionButton';
import { FieldButton } from '../molecules/FieldButton';
import { toggled } from '../utils/lists';
import { asOption, matchingOptions, OptionList, SearchBox } from './OptionSearch';
import { Sheet } from './Sheet';

const SEARCH_FROM = 9;
const NAMED_AT_MOST = 3;

const chosenOf = ({ value, multiple }) => (multiple ? (value ?? []) : [value]);

/** `options` are names or `{ value, label, detail? }`. A single choice closes it; with `multiple` the value is a list. */
export function PickerSheet({ open, title, options, value, onChange, onClose, multiple }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const chosen = chosenOf({ value, multiple });
  const found = open ? matchingOptions(options, typed) : [];
  const long = options.length >= SEARCH_FROM;

  function close() {
    setTyped('');
    onClose();
  }

  function pick(picked) {
    onChange(multiple ? toggled(chosen, picked) : picked);
    if (!multiple) close();
  }

  const search = (
    <SearchBox
      label={t('common.search')}
      value={typed}
      onChange={setTyped}
      onSubmitEditing={() => found.length === 1 && pick(found[0].value)}
    />
  );
  const done = <ActionButton title={`${t('common.done')} (${chosen.length})`} onPress={close} />;
  return (
    <Sheet open={open} narrow tall={long} title={title} onClose={close} top={long && search} footer={multiple && done}>
      <OptionList label={title} options={found} chosen={chosen} multiple={multiple} onPick={pick} />
    </Sheet>
  );
}

/** A field that shows what is chosen and opens a PickerSheet. */
export function PickerField({ options, value, onChange, multiple, onBlur: _onBlur, ...field }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = chosenOf({ value, multiple });
  const labels = options
    .map(asOption)
    .filter((option) => chosen.includes(option.value))
    .map((option) => option.label);
  const text = labels.length > NAMED_AT_MOST ? t('parts.chosen', { amount: labels.length }) : labels.join(', ');
  return (
    <>
      <FieldButton {...field} text={text} onPress={() => setOpen(true)} />
      <PickerSheet
        open={open}
        title={field.label}
        options={options}
        value={value}
        multiple={multiple}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
