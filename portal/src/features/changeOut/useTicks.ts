import { useSessionStorage } from '@mantine/hooks';
import { useCallback } from 'react';

import type { Schemas } from '../../shared/api/types';
import { useWorkspace } from '../../shared/session/workspace';
import type { ChangeOutItem } from './changeOutApi';

/** A row as it was when it was ticked, so that a fault logged afterwards stays open. */
export type Tick = Omit<Schemas['ChangedRoller'], 'id'>;
export type SetTicked = (items: ChangeOutItem[], isTicked: boolean) => void;

const NO_TICKS: Record<string, Tick> = {};

function buildTick(item: ChangeOutItem): Tick {
  return {
    rollerId: item.rollerId,
    newPartNumber: item.partNumber,
    previousInstalledAt: item.installedAt,
    resolvedFaultIds: item.faults.map(({ id }) => id),
  };
}

/** A tick lapses once someone else has replaced its roller or cleared its faults. */
function isCurrent({ previousInstalledAt, resolvedFaultIds }: Tick, item: ChangeOutItem): boolean {
  const hasTickedFault = item.faults.some(({ id }) => resolvedFaultIds.includes(id));
  return previousInstalledAt === item.installedAt && (hasTickedFault || !resolvedFaultIds.length);
}

/** The ticks on `items`. They survive a reload, and a visit to a roller's history. */
export function useTicks(items: ChangeOutItem[]) {
  const { user } = useWorkspace();
  const [storedTicks, setStoredTicks] = useSessionStorage({
    // Session storage outlives a sign-out in the same tab.
    key: `beltround.changeOutTicks.${user.id}`,
    defaultValue: NO_TICKS,
    getInitialValueInEffect: false,
  });
  // By id, because a roller that has just been replaced may no longer be among `items`.
  const removeTicks = useCallback(
    (rollers: { rollerId: string }[]) => {
      const rollerIds = new Set(rollers.map(({ rollerId }) => rollerId));
      setStoredTicks((previousTicks) =>
        Object.fromEntries(Object.entries(previousTicks).filter(([id]) => !rollerIds.has(id))),
      );
    },
    [setStoredTicks],
  );
  const setTicked = useCallback<SetTicked>(
    (changedItems, isTicked) => {
      if (!isTicked) return removeTicks(changedItems);
      const newTicks = Object.fromEntries(
        changedItems.map((item) => [item.rollerId, buildTick(item)]),
      );
      setStoredTicks((previousTicks) => ({ ...previousTicks, ...newTicks }));
    },
    [removeTicks, setStoredTicks],
  );

  const ticks = items.flatMap((item) => {
    const tick = storedTicks[item.rollerId];
    return tick && isCurrent(tick, item) ? tick : [];
  });
  return { ticks, setTicked, removeTicks };
}
