import {createIntegerTextSchema} from './range';

describe('createIntegerTextSchema', () => {
  const schema = createIntegerTextSchema({min: -10, max: 200});

  it.each([
    [' 20 ', 20],
    ['020', 20],
    ['+5', 5],
    ['-10', -10],
    ['200', 200],
  ])('parses %j', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each(['', '2.5', '2,5', '1e2', '0x10', '2 0', 'ten'])(
    'rejects %j as notWholeNumber',
    text => {
      expect(schema.safeParse(text).error.issues).toMatchObject([
        {message: 'notWholeNumber'},
      ]);
    },
  );

  it.each(['201', '-11'])('rejects %j as outOfRange', text => {
    expect(schema.safeParse(text).error.issues).toMatchObject([
      {message: 'outOfRange'},
    ]);
  });
});
