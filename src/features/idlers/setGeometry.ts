import type { RollerSlot } from '../../shared/api/types';

export const SET_WIDTH = 300;
export const ROLLER_DIAMETER = 26;
const BELT_CLEARANCE = 8;
const ROLLER_END_GAP = 7;
const TOP_MARGIN = 6;

type Point = readonly [x: number, y: number];

/** A roller seen from the tail: its centre, and its tilt in degrees. */
export interface RollerShape {
  slot: RollerSlot;
  x: number;
  y: number;
  length: number;
  angle: number;
}

interface SetGeometry {
  height: number;
  beltPoints: string;
  rollers: RollerShape[];
}

/** Puts one roller under each straight segment of the belt's profile. */
function buildGeometry(slots: RollerSlot[], profile: Point[]): SetGeometry {
  const points = profile.map(([x, y]): Point => [x, y + TOP_MARGIN]);
  const offset = ROLLER_DIAMETER / 2 + BELT_CLEARANCE;
  const rollers = slots.map((slot, index) => {
    const [[startX, startY], [endX, endY]] = points.slice(index, index + 2) as [Point, Point];
    const radians = Math.atan2(endY - startY, endX - startX);
    return {
      slot,
      x: (startX + endX) / 2 - Math.sin(radians) * offset,
      y: (startY + endY) / 2 + Math.cos(radians) * offset,
      length: Math.hypot(endX - startX, endY - startY) - ROLLER_END_GAP,
      angle: (radians * 180) / Math.PI,
    };
  });
  const height = Math.max(...points.map(([, y]) => y)) + ROLLER_DIAMETER + 2 * BELT_CLEARANCE;
  return { height, beltPoints: points.join(' '), rollers };
}

// prettier-ignore
const GEOMETRIES = {
  flat: buildGeometry(['single'], [[30, 8], [270, 8]]),
  vee: buildGeometry(['left', 'right'], [[30, 0], [150, 24], [270, 0]]),
  trough: buildGeometry(['left', 'centre', 'right'], [[36, 0], [105, 46], [195, 46], [264, 0]]),
  deepTrough: buildGeometry(
    ['left', 'inner_left', 'centre', 'inner_right', 'right'],
    [[34, 0], [68, 44], [120, 66], [180, 66], [232, 44], [266, 0]],
  ),
};

/** The smallest standard set that has the mapped slots. */
export function getSetGeometry(rollers: { slot: RollerSlot }[]): SetGeometry {
  const slots = new Set(rollers.map(({ slot }) => slot));
  if (slots.has('inner_left') || slots.has('inner_right')) return GEOMETRIES.deepTrough;
  if (slots.has('centre')) return GEOMETRIES.trough;
  return slots.has('left') || slots.has('right') ? GEOMETRIES.vee : GEOMETRIES.flat;
}
