import type {
  Conveyor,
  CurrentUser,
  Outcome,
  Question,
  Site,
  SiteBundle,
  SiteEvent,
  Template,
} from '../../src/shared/api/types';

export const site: Site = { id: '1', name: 'Test Mine', timezone: 'Australia/Perth' };
export const conveyor: Conveyor = { id: '10', siteId: site.id, code: 'CV-101', name: 'Crusher' };

function createUser(id: string, name: string, role: CurrentUser['role']): CurrentUser {
  return {
    id,
    name,
    role,
    email: `${id}@example.com`,
    phone: null,
    siteIds: [site.id],
    sites: [site],
  };
}

export const technician = createUser('100', 'Test Technician', 'technician');
export const secondTechnician = createUser('101', 'Second Technician', 'technician');
export const planner = createUser('102', 'Test Planner', 'planner');

const CHOICE_LABELS: Record<Outcome, string> = {
  ok: 'Good',
  corrective: 'Worn',
  critical: 'Unsafe',
};

/** Its id is `q<order>`, and each choice's id is its outcome. */
export function createQuestion(order: number, required: boolean): Question {
  const choices = Object.entries(CHOICE_LABELS).map(([outcome, label]) => ({
    id: outcome,
    label,
    outcome: outcome as Outcome,
  }));
  return {
    id: `q${order}`,
    order,
    text: `Question ${order}?`,
    section: null,
    required,
    allowPhoto: true,
    choices,
  };
}

export function createTemplate(overrides: Partial<Template> = {}): Template {
  return {
    id: '20',
    siteId: site.id,
    conveyorId: conveyor.id,
    name: 'Daily walk',
    version: 1,
    questions: [createQuestion(1, true), createQuestion(2, false), createQuestion(3, false)],
    ...overrides,
  };
}

export function createBundle(overrides: Partial<SiteBundle> = {}): SiteBundle {
  return {
    revision: 1,
    isFull: true,
    conveyors: [conveyor],
    templates: [createTemplate()],
    stations: [],
    rollers: [],
    catalogue: [],
    faults: [],
    faultClearances: [],
    replacements: [],
    deletedIds: { conveyors: [], templates: [], stations: [], rollers: [], catalogue: [] },
    ...overrides,
  };
}

export function createEvent(overrides: Partial<SiteEvent> = {}): SiteEvent {
  return {
    id: '30',
    siteId: site.id,
    sourceType: 'inspection_answer',
    sourceId: 'inspection-id',
    priority: 'critical',
    status: 'open',
    title: 'Nip guards: Guard missing',
    createdAt: '2027-01-10T00:14:00Z',
    loggedAt: '2027-01-10T00:12:00Z',
    loggedByName: technician.name,
    conveyorId: conveyor.id,
    conveyorCode: conveyor.code,
    conveyorName: conveyor.name,
    station: null,
    fault: null,
    inspection: {
      id: 'inspection-id',
      templateName: 'Daily walk',
      questionId: 'q1',
      questionText: 'Are all nip guards in place?',
      choiceLabel: 'Guard missing',
    },
    comment: null,
    photoIds: [],
    lat: null,
    lng: null,
    acknowledgedAt: null,
    acknowledgedByName: null,
    closedAt: null,
    closedByName: null,
    closedNote: null,
    notifiedAt: null,
    repeatCount: 0,
    alert: { state: 'pending', recipientCount: 2, sentCount: 1, deliveryCount: 4 },
    ...overrides,
  };
}
