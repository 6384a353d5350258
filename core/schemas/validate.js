import {ValidationError} from 'yup';

/**
 * Gives `{value}`, cleaned and holding only the schema's own fields, or `{fields}` with each bad
 * field's first code. Forms, routes and socket events all validate through this.
 */
export function validate(schema, input) {
  // Picked by hand because yup throws on keys such as `constructor`.
  const known = {};
  for (const name in schema.fields) {
    if (input?.[name] !== undefined) known[name] = input[name];
  }

  try {
    return {value: schema.validateSync(known, {abortEarly: false, disableStackTrace: true})};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields = {};
    for (const {path, message} of error.inner) fields[path.replace(/\[.*/, '')] ??= message;
    return {fields};
  }
}
