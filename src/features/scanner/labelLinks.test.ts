import { parseLabelLink } from './labelLinks';

it.each([
  ['beltround://sites/1/stations/932', 'station'],
  ['beltround://sites/1/conveyors/932', 'conveyor'],
  ['Beltround://sites/1/stations/932/', 'station'],
  ['beltround://sites/1/stations/932?source=camera', 'station'],
])('reads %s', (link, kind) => {
  expect(parseLabelLink(link)).toEqual({ siteId: '1', kind, id: '932' });
});

it.each([
  '',
  '1/stations/932',
  'beltround://auth?code=1&state=beltround://sites/1/stations/932',
  'beltround://sites/1/stations/',
  'beltround://sites/1/stations/932x',
  'beltround://sites/1/pulleys/932',
  'https://example.com/sites/1/stations/932',
])('finds no target in "%s"', (link) => {
  expect(parseLabelLink(link)).toBeNull();
});
