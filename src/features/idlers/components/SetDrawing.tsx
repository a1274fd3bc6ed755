import Svg, { G, Polyline, Rect } from 'react-native-svg';

import type { RollerSlot } from '../../../shared/api/types';
import type { RollerState } from '../../../shared/database/schema';
import { colors, tones } from '../../../shared/theme';
import { getSetGeometry, ROLLER_DIAMETER, type RollerShape, SET_WIDTH } from '../setGeometry';
import { describeStatus } from '../status';

const GLYPH_WIDTH = 60;
const GLYPH_HEIGHT = 32;
// Thicker than to scale, so that the colours read at a glance.
const GLYPH_ROLLER_DIAMETER = 42;
const SELECTION_GAP = 5;

function getColor(rollers: RollerState[], slot: RollerSlot): string {
  const roller = rollers.find((item) => item.slot === slot);
  return roller ? tones[describeStatus(roller).tone].graphic : colors.divider;
}

function getRectProps({ x, y, angle }: RollerShape, width: number, height: number) {
  const transform = `rotate(${angle} ${x} ${y})`;
  return { x: x - width / 2, y: y - height / 2, width, height, transform };
}

/** A station's rollers in miniature, each in the colour of its status. */
export function SetGlyph({ rollers }: { rollers: RollerState[] }) {
  const { height, rollers: shapes } = getSetGeometry(rollers);
  return (
    <Svg
      aria-hidden
      width={GLYPH_WIDTH}
      height={GLYPH_HEIGHT}
      viewBox={`0 8 ${SET_WIDTH} ${height}`}
    >
      {shapes.map((shape) => (
        <Rect
          key={shape.slot}
          {...getRectProps(shape, shape.length + 4, GLYPH_ROLLER_DIAMETER)}
          rx={GLYPH_ROLLER_DIAMETER / 2}
          fill={getColor(rollers, shape.slot)}
        />
      ))}
    </Svg>
  );
}

interface SetDrawingProps {
  rollers: RollerState[];
  selectedSlot: RollerSlot;
}

/** The cross-section of a station, facing belt travel. It fills its parent. */
export function SetDrawing({ rollers, selectedSlot }: SetDrawingProps) {
  const { height, beltPoints, rollers: shapes } = getSetGeometry(rollers);
  const ringGrowth = 2 * SELECTION_GAP;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${SET_WIDTH} ${height}`}>
      <Polyline
        points={beltPoints}
        fill="none"
        stroke={tones.neutral.text}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {shapes.map((shape) => (
        <G key={shape.slot}>
          <Rect
            {...getRectProps(shape, shape.length, ROLLER_DIAMETER)}
            rx={6}
            fill={getColor(rollers, shape.slot)}
          />
          {shape.slot === selectedSlot && shapes.length > 1 && (
            <Rect
              {...getRectProps(shape, shape.length + ringGrowth, ROLLER_DIAMETER + ringGrowth - 2)}
              rx={10}
              fill="none"
              stroke={colors.text}
              strokeWidth={2}
            />
          )}
        </G>
      ))}
    </Svg>
  );
}
