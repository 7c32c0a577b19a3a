/**
 * Looks a move up in a state table, whose rows are { from, action, who, when?, to }. `when(record, now)` names what
 * stands in the way, if anything. Returns { to }, or { refusal } with the code that the API sends and the app explains.
 */
export function decide({ name, rows }, record, action, who, now) {
  const row = rows.find((each) => each.from === record.status && each.action === action && each.who.includes(who));
  const refusal = row ? row.when?.(record, now) : `${name}_${record.status}`;
  return refusal ? { refusal } : { to: row.to };
}

/** The actions open to this party now: the buttons to show. */
export function openActions(table, record, who, now) {
  const actions = [...new Set(table.rows.map((row) => row.action))];
  return actions.filter((action) => !decide(table, record, action, who, now).refusal);
}
