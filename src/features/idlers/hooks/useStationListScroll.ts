import { useIsFocused } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { countStations } from '../../../shared/database/repositories/stationRepository';
import { useAction } from '../../../shared/hooks/useAction';
import { useSession } from '../../../shared/session/contexts';
import type { JumpTarget } from '../beltScale';
import { returnTarget } from '../returnTarget';
import { getStationScope, type StationListId } from '../stations';

export const COMPACT_BAR_HEIGHT = 64;
// Shows part of the row before the target, so that the user sees that the list goes on.
const JUMP_MARGIN = 40;

/** A store, so that scrolling redraws the belt strips and not the list. */
export type ListPosition = StoreApi<{ middleIndex: number; isHeaderHidden: boolean }>;

export function useStationListScroll(listId: StationListId, stationCount: number) {
  const { database } = useSession();
  const listRef = useRef<FlashListRef<number>>(null);
  const [position] = useState<ListPosition>(() =>
    createStore(() => ({ middleIndex: 0, isHeaderHidden: false as boolean })),
  );
  const [highlightedId, setHighlightedId] = useState<string>();

  const jump = useAction(async ({ chainage, stationId }: JumpTarget) => {
    const index = await database.read(async (queries) =>
      countStations(queries, await getStationScope(queries, listId), chainage),
    );
    setHighlightedId(stationId);
    void listRef.current?.scrollToIndex({
      index: Math.min(index, stationCount - 1),
      viewOffset: -(COMPACT_BAR_HEIGHT + JUMP_MARGIN),
      animated: false,
    });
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
    highlightedId,
    onScroll,
    jumpTo: jump.run,
    scrollToTop: () => listRef.current?.scrollToTop(),
  };
}
