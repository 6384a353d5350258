// The parts of a route's `response` schema. Fastify sends only the fields that it names.

const record = (always, sometimes) => ({
  type: 'object',
  properties: {...always, ...sometimes},
  required: Object.keys(always),
});
const orNull = schema => ({...schema, nullable: true});
const list = items => ({type: 'array', items});
const text = {type: 'string'};

export const shape = {
  text,
  id: {type: 'string', format: 'uuid'},
  time: {type: 'string', format: 'date-time'},
  integer: {type: 'integer'},
  number: {type: 'number'},
  flag: {type: 'boolean'},
  choice: (...values) => ({type: 'string', enum: values}),
  orNull,
  list,
  record,
  page: (item, always, sometimes) =>
    record({items: list(item), nextCursor: orNull(text), ...always}, sometimes),
};

export const NO_CONTENT = {204: {type: 'null', description: 'Done.'}};
