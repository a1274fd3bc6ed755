import type { FaultSeverity } from '../../shared/api/types';
import type { ConveyorSummary } from './stations';

/** The distance from each end of the strip to the centre of its pulley. */
export const PULLEY_INSET = 16;
const MARKER_SPACING = 6;
const SNAP_DISTANCE = 16;

export interface JumpTarget {
  chainage: number;
  stationId?: string;
}

interface FaultMarker extends Required<JumpTarget> {
  x: number;
  isReturn: boolean;
  severity: FaultSeverity;
}

/** Converts between chainage and x on a belt strip of the given width, both from the tail. */
export function createBeltScale({ headChainage, faults }: ConveyorSummary, width: number) {
  const span = Math.max(width - 2 * PULLEY_INSET, 1);
  const clampFraction = (fraction: number) => Math.min(Math.max(fraction, 0), 1);
  const getX = (chainage: number) =>
    PULLEY_INSET + clampFraction(chainage / (headChainage || 1)) * span;

  // Faults that would cover each other share the marker of the worst, which comes first.
  const markersByCell = new Map<string, FaultMarker>();
  for (const { log, station } of faults) {
    const { id: stationId, chainage } = station;
    const x = getX(chainage);
    const isReturn = station.position === 'return';
    const cell = `${isReturn}:${Math.round(x / MARKER_SPACING)}`;
    if (markersByCell.has(cell)) continue;
    markersByCell.set(cell, { stationId, chainage, x, isReturn, severity: log.severity });
  }
  const markers = [...markersByCell.values()];

  return {
    getX,
    /** Worst first. */
    markers,
    /** A tap near a marker means that marker's station. */
    getJumpTarget(x: number): JumpTarget {
      const getDistance = (marker: FaultMarker) => Math.abs(marker.x - x);
      const [nearest] = markers
        .filter((marker) => getDistance(marker) <= SNAP_DISTANCE)
        .sort((first, second) => getDistance(first) - getDistance(second));
      return nearest ?? { chainage: clampFraction((x - PULLEY_INSET) / span) * headChainage };
    },
  };
}
