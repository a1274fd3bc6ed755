import type { InspectionStatus, OpenFinding, TemplateStatus } from '../../src/shared/api/types';
import { conveyor, createTemplate } from './builders';

/** Generated at `FakeClock`'s start time, for the one template of `createBundle`. */
export function createInspectionStatus(
  templateOverrides: Partial<TemplateStatus> = {},
  openFindings: OpenFinding[] = [],
): InspectionStatus {
  const template = {
    templateId: createTemplate().id,
    intervalDays: null,
    scheduledAt: '2027-01-08T02:00:00Z',
    lastDoneAt: null,
    ...templateOverrides,
  };
  return { generatedAt: '2027-01-10T02:00:00Z', templates: [template], openFindings };
}

export function createOpenFinding(overrides: Partial<OpenFinding> = {}): OpenFinding {
  return {
    conveyorId: conveyor.id,
    templateId: createTemplate().id,
    questionId: 'q1',
    questionSection: null,
    questionText: 'Question 1?',
    choiceLabel: 'Worn',
    priority: 'corrective',
    stationCode: null,
    stationPosition: null,
    reportedAt: '2027-01-03T02:00:00Z',
    reportCount: 1,
    ...overrides,
  };
}
