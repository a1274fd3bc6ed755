import { useIsFocused } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { countStations } from '../../../shared/database/repositories/stationRepository';
import { useAction } from '../../../shared/hooks/useAction';
import { useSession } from '../../../shared/session/contexts';
import type { JumpTarget } from '../beltScale';
import { returnTarget } from '../returnTarget';
import { getStationScope, type StationListId } from '../stations';
import { useStationAt } from './useStations';

export const COMPACT_BAR_HEIGHT = 72;
// Shows the row before the target, so that the user sees that the list goes on.
const JUMP_MARGIN = 68;
// More than the list draws above its first visible row.
const PRELOADED_ROW_COUNT = 10;

/** A store, so that scrolling redraws the belt strips and not the list. */
export type ListPosition = StoreApi<{ middleIndex: number; isHeaderHidden: boolean }>;

interface Jump {
  index: number;
  stationId: string | undefined;
}

/** Waits for the rows above the target: blank ones would grow as they load, and push it away. */
function useScrollWhenLoaded(
  listRef: RefObject<FlashListRef<number> | null>,
  listId: StationListId,
  jump: Jump | null,
): void {
  const index = jump?.index ?? 0;
  const target = useStationAt(listId, index);
  const earlier = useStationAt(listId, Math.max(index - PRELOADED_ROW_COUNT, 0));
  const isLoaded = target !== undefined && earlier !== undefined;
  const finishedJump = useRef<Jump | null>(null);
  useEffect(() => {
    if (!jump || !isLoaded || jump === finishedJump.current) return;
    finishedJump.current = jump;
    const viewOffset = -(COMPACT_BAR_HEIGHT + JUMP_MARGIN);
    void listRef.current?.scrollToIndex({ index: jump.index, viewOffset, animated: false });
  }, [jump, isLoaded, listRef]);
}

export function useStationListScroll(listId: StationListId, stationCount: number) {
  const { database } = useSession();
  const listRef = useRef<FlashListRef<number>>(null);
  const [position] = useState<ListPosition>(() =>
    createStore(() => ({ middleIndex: 0, isHeaderHidden: false as boolean })),
  );
  const [lastJump, setLastJump] = useState<Jump | null>(null);
  useScrollWhenLoaded(listRef, listId, lastJump);

  const jump = useAction(async ({ chainage, stationId }: JumpTarget) => {
    const index = await database.read(async (queries) =>
      countStations(queries, await getStationScope(queries, listId), chainage),
    );
    setLastJump({ index: Math.max(Math.min(index, stationCount - 1), 0), stationId });
  });

  const jumpToReturnTarget = useEffectEvent(() => {
    const { station } = returnTarget.getState();
    returnTarget.setState({ station: null });
    if (station?.conveyorId !== listId.conveyorId) return;
    jump.run({ chainage: station.chainage, stationId: station.id });
  });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) jumpToReturnTarget();
  }, [isFocused]);

  const onScroll: FlashListProps<number>['onScroll'] = ({ nativeEvent }) => {
    const list = listRef.current;
    if (!list) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    const headerBottom = list.getFirstItemOffset() - 2 * COMPACT_BAR_HEIGHT;
    position.setState({
      middleIndex: Math.max(Math.round((startIndex + endIndex) / 2), 0),
      isHeaderHidden: nativeEvent.contentOffset.y > headerBottom,
    });
  };

  return {
    listRef,
    position,
    highlightedId: lastJump?.stationId,
    onScroll,
    jumpTo: jump.run,
    scrollToTop: () => listRef.current?.scrollToTop(),
  };
}
