import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { CurrentUser, Site } from '../shared/api/types';

interface UnsentRecords {
  userName: string;
  recordCount: number;
}

interface SettingsState {
  selectedSiteId: string | null;
  /** On the Idlers tab. */
  selectedConveyorId: string | null;
  /** By user id. Lets the app mention a user's queue without opening their database. */
  unsentRecords: Record<string, UnsentRecords>;
}

/** Settings and flags of the phone, shared by everyone who signs in on it. */
export const useSettingsStore = create<SettingsState>()(
  persist(
    (): SettingsState => ({ selectedSiteId: null, selectedConveyorId: null, unsentRecords: {} }),
    {
      name: 'settings',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export function selectSite(siteId: string): void {
  useSettingsStore.setState({ selectedSiteId: siteId });
}

export function selectConveyor(conveyorId: string): void {
  useSettingsStore.setState({ selectedConveyorId: conveyorId });
}

/** The selected site if the user is assigned to it, otherwise their first. */
export function findSelectedSite(user: CurrentUser, selectedSiteId: string | null): Site | null {
  return user.sites.find((site) => site.id === selectedSiteId) ?? user.sites[0] ?? null;
}

export function setUnsentRecordCount(user: CurrentUser, recordCount: number): void {
  useSettingsStore.setState(({ unsentRecords }) => ({
    unsentRecords: { ...unsentRecords, [user.id]: { userName: user.name, recordCount } },
  }));
}
