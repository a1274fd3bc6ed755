import { compareNaturally, describeConveyor, matchSuggestions } from './text';

it('compareNaturally sorts digits by value', () => {
  expect(['CV-10', 'CV-2A', 'CV-2'].sort(compareNaturally)).toEqual(['CV-2', 'CV-2A', 'CV-10']);
});

it.each([
  ['Overland', 'CV-01 · Overland'],
  ['CV-01', 'CV-01'],
])('describeConveyor with the name %s returns %s', (conveyorName, expected) => {
  expect(describeConveyor({ conveyorCode: 'CV-01', conveyorName })).toBe(expected);
});

describe('matchSuggestions', () => {
  it('puts prefix matches first, in any case', () => {
    const matches = matchSuggestions(['Belt running left', 'Noisy', 'Running hot'], 'RUN', 3);

    expect(matches).toEqual(['Running hot', 'Belt running left']);
  });

  it('leaves out the text that is already typed', () => {
    expect(matchSuggestions(['Noisy'], 'Noisy', 3)).toEqual([]);
  });

  it('treats pattern characters as text', () => {
    expect(matchSuggestions(['50% worn', '50 mm'], '50%', 3)).toEqual(['50% worn']);
  });
});
