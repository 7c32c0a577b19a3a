import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestModes, VISIT_MODES } from '#rules/categories.js';
import { districtsOf } from '#rules/places.js';
import { Chip } from '../../../../atoms/Chip';
import { Row } from '../../../../atoms/Flex';
import { PickerSheet } from '../../../../organisms/PickerSheet';

const ANY = 'any';

function FilterChip({ title, options, value, onChange }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  if (options.length < 2 && !chosen) return null;
  return (
    <>
      <Chip
        icon="chevron-down"
        title={chosen?.label ?? title}
        label={`${title}: ${chosen?.label ?? t('common.all')}`}
        chosen={Boolean(chosen)}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        open={open}
        title={title}
        options={[{ value: ANY, label: t('common.all') }, ...options]}
        value={value ?? ANY}
        onChange={(picked) => onChange(picked === ANY ? undefined : picked)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/** Offers only the categories, modes and districts in which this expert can get requests. */
export function FeedFilters({ profile, filters, onChange }) {
  const { t } = useTranslation();
  const categories = profile.approvedCategories;
  const modes = VISIT_MODES.filter((mode) => categories.some((category) => requestModes(category).includes(mode)));
  const options = {
    category: categories.map((value) => ({ value, label: t(`categories.${value}`) })),
    mode: modes.map((value) => ({ value, label: t(`modes.${value}`) })),
    district: [...new Set(profile.cities.flatMap(districtsOf))].map((value) => ({ value, label: value })),
  };
  return (
    <Row wrap>
      {Object.keys(options).map((name) => (
        <FilterChip
          key={name}
          title={t(`feed.filters.${name}`)}
          options={options[name]}
          value={filters[name]}
          onChange={(value) => onChange({ ...filters, [name]: value })}
        />
      ))}
    </Row>
  );
}
