import { Button, Checkbox, Popover, ScrollArea, Stack, Switch, Text } from '@mantine/core';
import { mdiChevronDown } from '@mdi/js';

import { FilterBar, Icon } from '../../../shared/components';
import { formatConveyor } from '../../../shared/utils/text';
import { useChangeOutFilters } from '../useChangeOutFilters';

export function ChangeOutFilterBar() {
  const filters = useChangeOutFilters();
  const { conveyorId: conveyorIds, includePastRatedLife } = filters.parameters;
  return (
    <FilterBar
      isFiltered={conveyorIds.length > 0 || includePastRatedLife}
      onReset={filters.resetFilters}
    >
      <Popover position="bottom-start" trapFocus returnFocus>
        <Popover.Target>
          <Button
            size="xs"
            maw={280}
            variant={conveyorIds.length > 0 ? 'light' : 'default'}
            aria-label={`Conveyors: ${filters.conveyorSummary}`}
            rightSection={<Icon path={mdiChevronDown} size={18} />}
          >
            <Text span inherit truncate lh={1.4}>
              {filters.conveyorSummary}
            </Text>
          </Button>
        </Popover.Target>
        <Popover.Dropdown p={0}>
          <ScrollArea.Autosize mah={360}>
            <Checkbox.Group value={conveyorIds} onChange={filters.setConveyorIds}>
              <Stack gap={14} p="md">
                {filters.conveyors.map(({ id, code, name }) => (
                  <Checkbox key={id} value={id} label={formatConveyor(code, name)} />
                ))}
              </Stack>
            </Checkbox.Group>
          </ScrollArea.Autosize>
        </Popover.Dropdown>
      </Popover>
      <Switch
        ml={8}
        mr="auto"
        label="Include rollers past rated life"
        checked={includePastRatedLife}
        onChange={({ currentTarget }) => filters.setIncludePastRatedLife(currentTarget.checked)}
      />
    </FilterBar>
  );
}
