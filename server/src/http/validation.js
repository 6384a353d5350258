import {Refusal} from '#core/refusals';
import {validate} from '#core/schemas/validate';

/** Lets a route's `schema` hold core's schemas, and hands the handler their cleaned values. */
export function validateWithCore(app) {
  app.setValidatorCompiler(({schema, httpPart}) => input => {
    const {value, fields} = validate(schema, input);
    if (value) return {value};
    return {error: httpPart === 'params' ? new Refusal('not_found') : Refusal.fields(fields)};
  });

  // Many clients label every request as JSON, including those with no body.
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', {parseAs: 'string'}, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null),
  );
}
