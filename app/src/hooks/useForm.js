import {groupThousands} from '@local-plans/core/money';
import {validate} from '@local-plans/core/schemas/validate';
import {useFormik} from 'formik';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {revealFirstProblem} from '../components/useProblemScroll';

function limitsOf(field) {
  const meta = field?.meta() ?? {};
  return {
    min: groupThousands(meta.minLength ?? meta.minimum ?? meta.minItems),
    max: groupThousands(meta.maxLength ?? meta.maximum ?? meta.maxItems),
  };
}

/**
 * A form checked by the schema that the server uses, and by `check(values)` for rules across fields.
 *
 * `onSubmit(cleaned, typed)` returns its mutation's result. The field codes of a refusal then show
 * beside their fields until those change. Nothing typed is ever cleared. After a success
 * `onSaved(data)` runs, unless the form has been left meanwhile.
 */
export function useForm({schema, initialValues, check, onSubmit, onSaved}) {
  const {t} = useTranslation();
  const inputs = useRef({});
  const isSending = useRef(false);
  const [refusal, setRefusal] = useState({fields: {}, values: {}});
  const [success, setSuccess] = useState(null);

  const finish = useEffectEvent(() => onSaved?.(success.data));
  useEffect(() => {
    if (success) finish();
  }, [success]);

  const problemsIn = values => ({...check?.(values), ...validate(schema, values).fields});

  function focusFirst(problems) {
    const first = Object.keys(initialValues).find(name => problems[name]);
    inputs.current[first]?.focus();
    if (Object.keys(problems).length) revealFirstProblem();
  }

  const formik = useFormik({
    initialValues,
    validate: problemsIn,
    async onSubmit(values) {
      const result = await onSubmit(validate(schema, values).value, values);
      const fields = result?.error?.fields ?? {};
      setRefusal({fields, values});
      if (!result?.error) setSuccess(result);
      focusFirst(fields);
    },
  });
  const {values, errors, touched, setFieldValue, setFieldTouched} = formik;

  function errorOf(name) {
    const refused = refusal.values[name] === values[name] && refusal.fields[name];
    const code = (touched[name] && errors[name]) || refused;
    if (!code) return undefined;
    const limits = limitsOf(schema.fields[name]);
    return t([`fields.${code}`, 'fields.invalid'], {context: name, ...limits});
  }

  async function submit() {
    if (isSending.current) return;
    isSending.current = true;
    focusFirst(problemsIn(values));
    await formik.submitForm().finally(() => (isSending.current = false));
  }

  return {
    values,
    errorOf,
    submit,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    isSaved: Boolean(success),
    set: (name, value) => setFieldValue(name, value),
    /** Changes several fields at once. */
    merge: changes => formik.setValues(current => ({...current, ...changes})),

    /** One field's cleaned value, for an action that needs no other. If it is wrong, shows why. */
    demand(name) {
      const {value, fields} = validate(schema.pick([name]), values);
      setFieldTouched(name);
      focusFirst(fields ?? {});
      return value?.[name];
    },

    /** The props of a `Field`. Its key moves to the field `next`, or else submits. */
    field(name, {next} = {}) {
      return {
        ref(input) {
          inputs.current[name] = input;
        },
        value: values[name],
        error: errorOf(name),
        onChangeText: text => setFieldValue(name, text),
        // Passing through an empty field is not yet a mistake.
        onBlur: () => values[name] && setFieldTouched(name),
        enterKeyHint: next ? 'next' : 'done',
        onSubmitEditing: () => (next ? inputs.current[next]?.focus() : submit()),
      };
    },
  };
}
