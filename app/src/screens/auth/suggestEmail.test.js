import {suggestEmail} from './suggestEmail';

test.each([
  ['ana@gmial.com', 'ana@gmail.com'],
  ['ana@gmai.com', 'ana@gmail.com'],
  ['ana@gmail.con', 'ana@gmail.com'],
  ['ana@gmail,com', 'ana@gmail.com'],
  ['ana@gmail.com.py', 'ana@gmail.com'],
  [' Ana.B+club@Hotmaill.com ', 'ana.b+club@hotmail.com'],
])('%s suggests %s', (typed, meant) => {
  expect(suggestEmail(typed)).toBe(meant);
});

test.each(['', 'ana', 'ana@', 'ana@gmail.com', 'ana@mail.com', 'ana@hotmail.com.ar', 'ana@una.py'])(
  '"%s" is left alone',
  typed => {
    expect(suggestEmail(typed)).toBeUndefined();
  },
);
