import { Glyph } from '../atoms/Glyph';
import { ListRow } from './ListRow';

const MARKS = { checkbox: ['square', 'check-square'], radio: ['radiobox-blank', 'radiobox-marked'] };

/** A row that is ticked or not. Rows with `role="radio"` go inside a view with `role="radiogroup"`. */
export function CheckRow({ value, onChange, role = 'checkbox', ...row }) {
  const mark = <Glyph name={MARKS[role][value ? 1 : 0]} size={22} tone={value ? 'brand' : 'inkFaint'} />;
  return (
    <ListRow
      {...row}
      role={role}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      before={mark}
      after={row.icon ? mark : null}
    />
  );
}
