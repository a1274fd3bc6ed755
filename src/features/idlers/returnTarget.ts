import { createStore } from 'zustand';

import type { StationRow } from '../../shared/database/schema';

/** A station reached by search or by Next, to which the list scrolls when the user returns to it. */
export const returnTarget = createStore<{ station: StationRow | null }>(() => ({ station: null }));
