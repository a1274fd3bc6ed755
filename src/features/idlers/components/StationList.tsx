import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StationFilter } from '../../../navigation/routes';
import { LoadState } from '../../../shared/components/LoadState';
import { ScanRow } from '../../../shared/components/ScanRow';
import { TabList } from '../../../shared/components/TabList';
import type { StationState } from '../../../shared/database/schema';
import { useStationListScroll } from '../hooks/useStationListScroll';
import { useStationCount } from '../hooks/useStations';
import { returnTarget } from '../returnTarget';
import type { ConveyorSummary } from '../stations';
import { getDefaultSlot } from '../status';
import { BeltStrip } from './BeltStrip';
import { CompactBar } from './CompactBar';
import { ConveyorSummaryCard } from './ConveyorSummaryCard';
import { EmptyStationList } from './EmptyStationList';
import { StationFilterBar } from './StationFilterBar';
import { StationListRow } from './StationListRow';
import { StationSearch } from './StationSearch';

interface StationListProps {
  conveyor: ConveyorSummary;
  conveyors: ConveyorSummary[];
  notices: ReactNode;
}

/** The list holds only indexes, so that it can jump anywhere. Each row loads its own page. */
export function StationList({ conveyor, conveyors, notices }: StationListProps) {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<StationFilter>('all');
  const listId = { siteId: conveyor.siteId, conveyorId: conveyor.id, filter };
  const { data: stationCount, error, refetch } = useStationCount(listId);
  const indexes = useMemo(() => [...Array(stationCount ?? 0).keys()], [stationCount]);
  const { listRef, ...scroll } = useStationListScroll(listId, indexes.length);
  const hasStations = conveyor.stationCount > 0;

  function openStation(station: StationState, walkFilter: StationFilter) {
    const slot = getDefaultSlot(station);
    navigation.navigate('RollerDetail', { stationId: station.id, slot, filter: walkFilter });
  }

  function openSearchResult(station: StationState) {
    returnTarget.setState({ station });
    openStation(station, 'all');
  }

  const strip = hasStations && (
    <BeltStrip
      conveyor={conveyor}
      listId={listId}
      position={scroll.position}
      onJump={scroll.jumpTo}
    />
  );

  return (
    <View style={styles.fill}>
      <TabList
        ref={listRef}
        items={indexes}
        itemGap={0}
        onScroll={scroll.onScroll}
        renderItem={(index) => (
          <StationListRow
            listId={listId}
            index={index}
            isLast={index === indexes.length - 1}
            highlightedId={scroll.highlightedId}
            onPress={(station) => openStation(station, filter)}
          />
        )}
        header={
          <>
            {notices}
            <ConveyorSummaryCard conveyor={conveyor} conveyors={conveyors} strip={strip} />
            {hasStations && (
              <ScanRow>
                <StationSearch conveyor={conveyor} onSelect={openSearchResult} />
              </ScanRow>
            )}
            {hasStations && (
              <StationFilterBar faults={conveyor.faults} filter={filter} onChange={setFilter} />
            )}
          </>
        }
        placeholder={
          stationCount === undefined ? (
            <LoadState error={error} onRetry={refetch} />
          ) : (
            <EmptyStationList
              conveyor={conveyor}
              filter={filter}
              onReset={() => setFilter('all')}
            />
          )
        }
      />
      <CompactBar position={scroll.position} strip={strip} onScrollToTop={scroll.scrollToTop}>
        <StationSearch conveyor={conveyor} onSelect={openSearchResult} isCompact />
      </CompactBar>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
