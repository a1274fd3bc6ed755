import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type Problem = Schemas['Problem'];
export type CurrentUser = Schemas['CurrentUser'];
export type Site = Schemas['Site'];
export type SiteBundle = Schemas['SiteBundle'];
export type Conveyor = Schemas['Conveyor'];
export type Template = Schemas['Template'];
export type Question = Schemas['Question'];
export type Choice = Schemas['Choice'];
export type Outcome = Choice['outcome'];
export type InspectionCreate = Schemas['InspectionCreate'];
export type Inspection = Schemas['Inspection'];
export type InspectionSummary = Schemas['InspectionSummary'];
export type InspectionDetail = Schemas['InspectionDetail'];
export type AnswerDetail = Schemas['AnswerDetail'];
export type EventStation = Schemas['EventStation'];
export type InspectionStatus = Schemas['InspectionStatus'];
export type TemplateStatus = Schemas['TemplateStatus'];
export type OpenFinding = Schemas['OpenFinding'];
export type EventRepeat = Schemas['EventRepeat'];
export type SiteEvent = Schemas['Event'];
export type EventStatus = SiteEvent['status'];
export type EventPriority = SiteEvent['priority'];
export type EventCounts = Schemas['EventCounts'];
export type IdlerStation = Schemas['IdlerStation'];
export type StationPosition = IdlerStation['position'];
export type Roller = Schemas['Roller'];
export type RollerSlot = Roller['slot'];
export type RollerStatus = Roller['status'];
export type Part = Schemas['Part'];
export type FaultLog = Schemas['FaultLog'];
export type FaultType = FaultLog['type'];
export type FaultSeverity = FaultLog['severity'];
export type ReplacementLog = Schemas['ReplacementLog'];
export type RollerLog = FaultLog | Schemas['FaultClearance'] | ReplacementLog;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
