import { createFaultLog, createStation } from '../../../test/helpers/idlerBuilders';
import { createBeltScale, PULLEY_INSET } from './beltScale';

/** 1,000 m on 100 points between the pulleys. */
function createScale(faults: [chainage: number, severity: string, position?: string][]) {
  const conveyor = {
    headChainage: 1000,
    faults: faults.map(([chainage, severity, position]) => ({
      log: createFaultLog({ severity }),
      station: createStation(`S${chainage}`, chainage, position),
    })),
  };
  return createBeltScale(conveyor, 100 + 2 * PULLEY_INSET);
}

it('a tap away from any fault jumps to the chainage under it', () => {
  expect(createScale([[900, 'minor']]).getJumpTarget(PULLEY_INSET + 25)).toEqual({ chainage: 250 });
});

it('a tap near a fault jumps to its station', () => {
  expect(createScale([[300, 'minor']]).getJumpTarget(PULLEY_INSET + 25).stationId).toBe('S300');
});

it('overlapping faults of one strand share the marker of the worst', () => {
  const { markers } = createScale([
    [501, 'critical'],
    [500, 'minor'],
    [502, 'minor', 'return'],
  ]);
  expect(markers.map(({ stationId }) => stationId)).toEqual(['S501', 'S502']);
});
