import type { OpenFinding, Question, Template } from '../../shared/api/types';
import type {
  PendingInspection,
  StoredInspectionStatus,
} from '../../shared/database/repositories/inspectionStatusRepository';
import { findChoice, isFinding } from '../../shared/rules/answers';

export interface KnownFinding extends OpenFinding {
  /** It was submitted on this phone, and the server's list may not have it yet. */
  isPending: boolean;
}

function listPendingFindings({
  template,
  answers,
  submittedAt,
}: PendingInspection): KnownFinding[] {
  return template.questions.flatMap((question) => {
    const answer = answers[question.id];
    const choice = findChoice(question, answer);
    if (!isFinding(choice)) return [];
    return {
      conveyorId: template.conveyorId,
      templateId: template.id,
      questionId: question.id,
      questionSection: question.section,
      questionText: question.text,
      choiceLabel: choice.label,
      priority: choice.outcome,
      stationCode: answer?.station?.code ?? null,
      stationPosition: answer?.station?.position ?? null,
      reportedAt: submittedAt,
      reportCount: 1,
      isPending: true,
    };
  });
}

/** Within a template a question is known by its id; across templates, by its wording. */
function isAbout(finding: OpenFinding, template: Template, question: Question): boolean {
  if (finding.conveyorId !== template.conveyorId) return false;
  return finding.templateId === template.id
    ? finding.questionId === question.id
    : finding.questionText === question.text && finding.questionSection === question.section;
}

/** One for each answer and station, dated by its first report. Critical ones come first. */
export function selectOpenFindings(
  { status, pending }: StoredInspectionStatus,
  template: Template,
  question: Question,
): KnownFinding[] {
  const reports = [
    ...(status?.openFindings ?? []).map((finding) => ({ ...finding, isPending: false })),
    ...pending.flatMap(listPendingFindings),
  ].filter((finding) => isAbout(finding, template, question));

  const findings = new Map<string, KnownFinding>();
  for (const report of reports) {
    const { priority, choiceLabel, stationCode, stationPosition } = report;
    const key = JSON.stringify([priority, choiceLabel, stationCode, stationPosition]);
    const first = findings.get(key);
    if (!first) findings.set(key, report);
    // The server's count may already include a pending report whose response was lost.
    else if (!report.isPending) first.reportCount += report.reportCount;
  }
  return [...findings.values()].sort(
    (first, second) =>
      Number(second.priority === 'critical') - Number(first.priority === 'critical'),
  );
}
