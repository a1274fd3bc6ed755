import { api, saveDownload } from '../../shared/api/client';
import { ApiError } from '../../shared/api/errors';
import type { Schemas } from '../../shared/api/types';
import { uploadForm } from '../../shared/api/upload';

export type ImportAnswers = Omit<Schemas['RegisterUpload'], 'file' | 'columns'> &
  Partial<Pick<Schemas['RegisterUpload'], 'columns'>>;
export type ImportResult = Schemas['RegisterImport'];
export type ImportProblem = Schemas['RegisterImportProblem'];

export interface ImportRequest {
  file: File;
  answers: ImportAnswers;
  isDryRun: boolean;
}

export function sendImport(
  siteId: string,
  { file, answers, isDryRun }: ImportRequest,
  onProgress: (fraction: number) => void,
): Promise<ImportResult> {
  const form = new FormData();
  for (const [name, answer] of Object.entries(answers)) {
    for (const value of [answer ?? []].flat()) form.append(name, value);
  }
  form.append('file', file);
  return uploadForm(`/sites/${siteId}/register-imports?dryRun=${isDryRun}`, form, onProgress);
}

/** The row errors or the question behind a refusal, if it has either. */
export function getImportProblem(error: unknown): ImportProblem | undefined {
  if (error instanceof ApiError && 'errors' in error.problem) return error.problem as ImportProblem;
  return undefined;
}

export function downloadTemplate(siteId: string, format: Schemas['FileFormat']) {
  const params = { path: { site_id: siteId }, query: { format } };
  return saveDownload(api.GET('/sites/{site_id}/register/template', { params, parseAs: 'blob' }));
}
