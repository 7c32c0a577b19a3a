import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { searchNames } from '#rules/places.js';
import { TextBox } from '../atoms/TextBox';
import { BlankSlate } from '../molecules/BlankSlate';
import { CheckRow } from '../molecules/CheckRow';

export const asOption = (option) => (typeof option === 'string' ? { value: option, label: option } : option);

/** The options whose label holds the typed text, ignoring case and Turkish marks. */
export function matchingOptions(options, typed) {
  const all = options.map(asOption);
  const labels = searchNames([...new Set(all.map((option) => option.label))], typed);
  return labels.flatMap((label) => all.filter((option) => option.label === label));
}

export function SearchBox({ label, ...box }) {
  return (
    <TextBox
      hideLabel
      label={label}
      placeholder={label}
      icon="search"
      inputMode="search"
      autoCorrect={false}
      autoCapitalize="none"
      {...box}
    />
  );
}

export function OptionList({ label, options, chosen, multiple, onPick }) {
  const { t } = useTranslation();
  if (!options.length) return <BlankSlate icon="search" title={t('parts.noMatch')} hint={t('parts.noMatchHint')} />;
  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => (
        <CheckRow
          key={option.value}
          role={multiple ? 'checkbox' : 'radio'}
          title={option.label}
          detail={option.detail}
          value={chosen.includes(option.value)}
          onChange={() => onPick(option.value)}
        />
      ))}
    </View>
  );
}
