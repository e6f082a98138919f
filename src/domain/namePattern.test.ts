import {findFreeNameIndex, formatPatternName} from './namePattern';

describe('name patterns', () => {
  it.each([
    ['Pole 1', 'Pole 3'],
    ['Pole', 'Pole 3'],
    ['Pole #', 'Pole 3'],
    ['Pole #1', 'Pole #3'],
    ['P-008', 'P-010'],
    ['Row 2, pole 41 north', 'Row 2, pole 43 north'],
  ])('continues %j to %j at index 2', (pattern, expectedName) => {
    expect(formatPatternName(pattern, 2)).toBe(expectedName);
  });

  it('skips names that are taken in any letter case', () => {
    expect(findFreeNameIndex('Pole 1', 0, ['pole 1', 'POLE  2'])).toBe(2);
  });
});
