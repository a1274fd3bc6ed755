import { formatChainage } from './idlerText';

afterEach(() => jest.restoreAllMocks());

it.each([
  [0, '0.0 m'],
  [1118.44, '1,118.4 m'],
])('formats a chainage of %d as "%s"', (chainage, expectedText) => {
  expect(formatChainage(chainage)).toBe(expectedText);
});

it('formats every chainage with the same Intl.NumberFormat', () => {
  formatChainage(1.2);
  const createNumberFormat = jest.spyOn(Intl, 'NumberFormat');
  formatChainage(2.4);

  expect(createNumberFormat).not.toHaveBeenCalled();
});
