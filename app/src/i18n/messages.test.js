import * as areas from './messages';

/** Each message's path, with the values that it takes. */
const outline = (messages, path = '') =>
  typeof messages === 'string'
    ? [`${path} ${[...new Set(messages.match(/{{\w+}}/g))].sort()}`]
    : Object.keys(messages)
        .sort()
        .flatMap(key => outline(messages[key], `${path}.${key}`));

test.each(Object.keys(areas))('%s has the same messages in both languages', name => {
  expect(outline(areas[name].es)).toEqual(outline(areas[name].en));
});
