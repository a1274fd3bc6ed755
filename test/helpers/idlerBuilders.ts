import type {
  FaultLog,
  IdlerStation,
  Part,
  ReplacementLog,
  Roller,
  RollerSlot,
  SiteBundle,
} from '../../src/shared/api/types';
import { conveyor, createBundle, secondTechnician } from './builders';

/** In the site's timezone, by `FakeClock`. */
export const TODAY = '2027-01-10';
/** 300 days before `TODAY`. */
export const INSTALLED_AT = '2026-03-16';

const carrySpecification = {
  partNumber: 'RS-152',
  diameterMm: 152,
  lengthMm: 530,
  bearing: '6306 2RS',
  ratedLifeDays: 1000,
};
export const carryPart: Part = { ...carrySpecification, id: '40', itemNumber: '00418830' };
export const impactPart: Part = {
  ...carryPart,
  id: '41',
  partNumber: 'RI-159',
  diameterMm: 159,
  ratedLifeDays: 540,
};

/** Its id is its code. */
export function createStation(code: string, chainage: number, position = 'carry'): IdlerStation {
  return { id: code, conveyorId: conveyor.id, code, chainage, position } as IdlerStation;
}

/** Its id is such as "C-0001 centre". */
export function createRoller(stationId: string, slot: RollerSlot, overrides = {}): Roller {
  const state = { installedAt: INSTALLED_AT, status: 'ok', hasReplacement: false } as const;
  return {
    ...carrySpecification,
    ...state,
    id: `${stationId} ${slot}`,
    stationId,
    slot,
    ...overrides,
  };
}

const DEFAULT_STATIONS = [
  createStation('C-0002', 2.4),
  createStation('R-0001', 3, 'return'),
  createStation('C-0001', 1.2),
];

/** Carry stations get three rollers, and return stations one. */
export function createIdlerBundle(overrides: Partial<SiteBundle> = {}): SiteBundle {
  const { stations = DEFAULT_STATIONS } = overrides;
  const rollers = stations.flatMap(({ id, position }) =>
    (position === 'return' ? ['single'] : ['right', 'centre', 'left']).map((slot) =>
      createRoller(id, slot as RollerSlot),
    ),
  );
  return createBundle({ stations, rollers, catalogue: [carryPart, impactPart], ...overrides });
}

export function createChanges(overrides: Partial<SiteBundle>): SiteBundle {
  return createBundle({ isFull: false, conveyors: [], templates: [], ...overrides });
}

const logHeader = {
  rollerId: 'C-0001 centre',
  loggedBy: secondTechnician.id,
  loggedByName: secondTechnician.name,
  loggedAt: '2027-01-09T01:00:00Z',
  receivedAt: '2027-01-09T01:00:00Z',
  revision: 1,
  syncState: 'synced',
} as const;

export function createFaultLog(overrides: Partial<FaultLog> = {}): FaultLog {
  return {
    ...logHeader,
    id: 'server-fault',
    kind: 'fault',
    type: 'noisy',
    severity: 'needs_repair',
    comment: null,
    photoIds: [],
    lat: null,
    lng: null,
    resolvedAt: null,
    ...overrides,
  };
}

export function createReplacementLog(overrides: Partial<ReplacementLog> = {}): ReplacementLog {
  return {
    ...logHeader,
    id: 'server-replacement',
    kind: 'replacement',
    reason: 'worn',
    reasonText: null,
    faultId: null,
    resolvedFaultIds: [],
    oldPartNumber: carryPart.partNumber,
    newPartNumber: carryPart.partNumber,
    previousInstalledAt: '2025-08-16',
    replacedAt: INSTALLED_AT,
    serviceDays: 212,
    premature: true,
    hasConflict: false,
    voidedAt: null,
    ...overrides,
  };
}
