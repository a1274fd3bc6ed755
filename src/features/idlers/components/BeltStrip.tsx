import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';

import { Touchable } from '../../../shared/components/Touchable';
import { useDevice } from '../../../shared/session/contexts';
import { colors, tones, touchTarget } from '../../../shared/theme';
import { createBeltScale, type JumpTarget, PULLEY_INSET } from '../beltScale';
import type { ListPosition } from '../hooks/useStationListScroll';
import { useStationAt } from '../hooks/useStations';
import type { ConveyorSummary, StationListId } from '../stations';
import { SEVERITY_STYLES } from '../status';

const HEIGHT = touchTarget.minimum;
const MIDDLE_Y = HEIGHT / 2;
const BELT_RADIUS = 14;
const WINDOW_WIDTH = 24;

interface BeltStripProps {
  conveyor: ConveyorSummary;
  listId: StationListId;
  position: ListPosition;
  onJump: (target: JumpTarget) => void;
}

/** The belt from the side, carry strand on top, with its open faults and the list's position. */
export function BeltStrip({ conveyor, listId, position, onJump }: BeltStripProps) {
  const { t } = useTranslation();
  const { systemUi } = useDevice();
  const viewRef = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const scale = useMemo(() => createBeltScale(conveyor, width), [conveyor, width]);
  const middleIndex = useStore(position, (state) => state.middleIndex);
  const middleStation = useStationAt(listId, middleIndex);

  function handlePress({ nativeEvent: { pageX } }: GestureResponderEvent) {
    systemUi.playSelectionHaptic();
    // A screen reader's activation has no position.
    viewRef.current?.measureInWindow((left) => onJump(scale.getJumpTarget(pageX - left || 0)));
  }

  return (
    <Touchable aria-label={t('idlers.list.strip')} onPress={handlePress}>
      <View
        ref={viewRef}
        style={{ height: HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {middleStation && (
              <Rect
                x={scale.getX(middleStation.chainage) - WINDOW_WIDTH / 2}
                y={2}
                width={WINDOW_WIDTH}
                height={HEIGHT - 4}
                rx={7}
                fill={colors.primary}
                fillOpacity={0.16}
              />
            )}
            <BeltOutline width={width} />
            {[...scale.markers].reverse().map(({ stationId, x, isReturn, severity }) => (
              <Circle
                key={stationId}
                cx={x}
                cy={MIDDLE_Y + (isReturn ? BELT_RADIUS : -BELT_RADIUS)}
                r={severity === 'critical' ? 8 : 6.5}
                fill={tones[SEVERITY_STYLES[severity].tone].graphic}
                stroke={colors.surface}
                strokeWidth={2}
              />
            ))}
          </Svg>
        )}
      </View>
    </Touchable>
  );
}

function BeltOutline({ width }: { width: number }) {
  const inset = PULLEY_INSET - BELT_RADIUS;
  return (
    <>
      <Rect
        x={inset}
        y={MIDDLE_Y - BELT_RADIUS}
        width={width - 2 * inset}
        height={2 * BELT_RADIUS}
        rx={BELT_RADIUS}
        fill="none"
        stroke={tones.neutral.text}
        strokeWidth={2.5}
      />
      <Circle cx={PULLEY_INSET} cy={MIDDLE_Y} r={8} fill={colors.border} />
      <Circle cx={width - PULLEY_INSET} cy={MIDDLE_Y} r={8} fill={colors.border} />
      <Path
        d={`M${width / 2 - 10} ${MIDDLE_Y}h20m-5 -5l5 5l-5 5`}
        fill="none"
        stroke={colors.controlBorder}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
