import { createQuestion, createTemplate } from '../../../test/helpers/builders';
import { createInspectionStatus, createOpenFinding } from '../../../test/helpers/inspectionStatus';
import cases from '../../../test/sameQuestionCases.json';
import type { OpenFinding } from '../../shared/api/types';
import type { PendingInspection } from '../../shared/database/repositories/inspectionStatusRepository';
import { selectOpenFindings } from './openFindings';

const template = createTemplate();
const ownInspection = {
  template,
  answers: { q1: { choiceId: 'corrective', comment: '' } },
  submittedAt: '2027-01-10T01:00:00Z',
} as unknown as PendingInspection;

function select(findings: Partial<OpenFinding>[], pending: PendingInspection[] = []) {
  const status = createInspectionStatus({}, findings.map(createOpenFinding));
  return selectOpenFindings({ status, pending }, template, createQuestion(1, true));
}

it.each(cases)('matches $name: $expected', (testCase) => {
  const finding = {
    ...(testCase.template === 'other' && { templateId: '21' }),
    ...(testCase.id === 'other' && { questionId: 'other' }),
    ...(testCase.text === 'other' && { questionText: 'other' }),
    ...(testCase.section === 'other' && { questionSection: 'other' }),
  };

  expect(select([finding]).length > 0).toBe(testCase.expected);
});

it('leaves out the same question on another conveyor', () => {
  expect(select([{ conveyorId: '11', templateId: '21' }])).toEqual([]);
});

it('adds up the reports from two templates under the first date', () => {
  const later = { templateId: '21', reportedAt: '2027-01-05T02:00:00Z', reportCount: 2 };

  expect(select([{}, later])).toMatchObject([
    { reportedAt: '2027-01-03T02:00:00Z', reportCount: 3 },
  ]);
});

it('puts a critical finding first', () => {
  const findings = select([{}, { priority: 'critical', choiceLabel: 'Unsafe' }]);

  expect(findings.map((finding) => finding.choiceLabel)).toEqual(['Unsafe', 'Worn']);
});

it('includes a finding that is pending on this phone', () => {
  expect(select([], [ownInspection])).toMatchObject([{ choiceLabel: 'Worn', isPending: true }]);
});

it('shows a pending finding that the server already lists once', () => {
  expect(select([{}], [ownInspection])).toMatchObject([{ reportCount: 1, isPending: false }]);
});
