import { Link } from 'react-router';

import { colors, tones } from '../../../shared/theme/theme';
import { SLOT_LABELS } from '../../../shared/utils/idlerLabels';
import { getRollerPath } from '../../../shared/utils/paths';
import type { Roller } from '../rollerApi';
import type { Station } from '../stationApi';
import classes from './register.module.css';
import { describeRollerStatus, listRollersInUse } from './rollerStatus';

const WIDTH = 320;
const BELT_LENGTH = 300;
const ROLLER_DIAMETER = 26;
const ROLLER_GAP = 8;
const BELT_Y = 16;
// The tilt of the outermost rollers, in degrees, by the number of rollers in the set.
const WING_ANGLES = [0, 0, 12, 32, 36, 40, 40];

/** Lays the rollers end to end along the belt, centred on the drawing. */
function layOutRollers(rollers: Roller[]) {
  const length = BELT_LENGTH / rollers.length;
  const middleIndex = (rollers.length - 1) / 2;
  let [x, y] = [0, BELT_Y];
  const segments = rollers.map((roller, index) => {
    const angle = (WING_ANGLES[rollers.length]! * (middleIndex - index)) / (middleIndex || 1);
    const segment = { roller, angle, x, y };
    x += length * Math.cos((angle * Math.PI) / 180);
    y += length * Math.sin((angle * Math.PI) / 180);
    return segment;
  });
  const beltPoints = [...segments, { x, y }];
  return { segments, length, beltPoints, offset: (WIDTH - x) / 2 };
}

/** The set seen facing belt travel. Each roller links to its page. */
export function RollerSetDiagram(props: { station: Station; currentRollerId?: string }) {
  const rollers = listRollersInUse(props.station);
  if (rollers.length === 0) return null;
  const { segments, length, beltPoints, offset } = layOutRollers(rollers);
  const height = Math.max(...beltPoints.map(({ y }) => y)) + ROLLER_DIAMETER + 2 * ROLLER_GAP;
  return (
    <svg className={classes.diagram} viewBox={`${-offset} 0 ${WIDTH} ${height}`}>
      <polyline
        points={beltPoints.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {segments.map(({ roller, angle, x, y }) => {
        const status = describeRollerStatus(roller);
        const tone = tones[status.tone];
        const isCurrent = roller.id === props.currentRollerId;
        return (
          <Link
            key={roller.id}
            to={getRollerPath(roller.id)}
            aria-label={`${SLOT_LABELS[roller.slot]} roller: ${status.label}`}
            aria-current={isCurrent ? 'page' : undefined}
          >
            <g transform={`translate(${x} ${y}) rotate(${angle}) translate(0 ${ROLLER_GAP})`}>
              <rect
                width={length}
                height={ROLLER_DIAMETER}
                rx={8}
                fill={isCurrent ? tone.text : tone.background}
                stroke={isCurrent ? tone.text : tone.graphic}
                strokeWidth={1.5}
              />
              <text
                x={length / 2}
                y={ROLLER_DIAMETER / 2}
                fill={isCurrent ? colors.onPrimary : tone.text}
                fontSize={rollers.length > 3 ? 10 : 12}
                fontWeight={600}
                textAnchor="middle"
                dominantBaseline="central"
              >
                {SLOT_LABELS[roller.slot]}
              </text>
            </g>
          </Link>
        );
      })}
    </svg>
  );
}
