import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reach } from 'yup';
import { check } from '#rules/schemas/fields.js';
import { errorText } from '../i18n';
import { useNow } from '../utils/useNow';

/** The `min` and `max` that a field's schema states, for messages that name them. */
function limitsOf(schema, path) {
  if (!Object.hasOwn(schema.fields, path)) return {};
  return Object.assign(
    {},
    ...reach(schema, path)
      .describe()
      .tests.map((test) => test.params),
  );
}

const belongsTo = (name) => (path) => path === name || path.startsWith(`${name}[`) || path.startsWith(`${name}.`);

/**
 * A form over a schema from rules/. A field's error shows once it has been left or the form has been submitted,
 * and the server's `fields` show in the same place.
 */
export function useForm(schema, initialValues) {
  const { t } = useTranslation();
  const [values, setValues] = useState(initialValues);
  const [visited, setVisited] = useState({});
  const [attempted, setAttempted] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const [busy, setBusy] = useState(false);
  const sending = useRef(false);
  const now = useNow(60_000);
  const { value, fields: faults = {} } = check(schema, values, { now });

  function change(changes) {
    setValues((old) => ({ ...old, ...changes }));
    setRefusal(null);
  }

  function errorOf(name) {
    const shown = { ...((attempted || visited[name]) && faults), ...refusal?.fields };
    const path = Object.keys(shown).find(belongsTo(name));
    if (!path) return undefined;
    const keys = [`fields.${shown[path]}`, `errors.${shown[path]}`, 'fields.invalid'];
    const limits = limitsOf(schema, path);
    return t(keys, { ...limits, context: 'min' in limits || 'max' in limits ? 'limit' : undefined });
  }

  /** Calls `send` with the cleaned values if they pass. What it throws becomes field errors or `failure`. */
  async function submit(send) {
    if (sending.current) return;
    setAttempted(true);
    setRefusal(null);
    if (!value) return;
    sending.current = true;
    setBusy(true);
    try {
      await send(value);
    } catch (error) {
      setRefusal(error);
      if (error.name !== 'ApiError') throw error;
    } finally {
      sending.current = false;
      setBusy(false);
    }
  }

  return {
    values,
    /** The cleaned values, or undefined while any field is at fault. */
    value,
    valid: Boolean(value),
    busy,
    /** Why the last submit failed, for a Notice beside the button. */
    failure: refusal ? errorText(refusal) : attempted && !value ? t('errors.invalid_input') : undefined,
    change,
    errorOf,
    submit,
    field: (name) => ({
      value: values[name],
      onChange: (next) => change({ [name]: next }),
      // Passing through an empty field is no mistake yet.
      onBlur: () => values[name] && setVisited((old) => ({ ...old, [name]: true })),
      error: errorOf(name),
    }),
    reset(next = initialValues) {
      setValues(next);
      setVisited({});
      setAttempted(false);
      setRefusal(null);
    },
  };
}
