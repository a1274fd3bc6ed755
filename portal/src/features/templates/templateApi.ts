import { queryOptions } from '@tanstack/react-query';

import { api, readAllPages, readBody } from '../../shared/api/client';
import type { Schemas } from '../../shared/api/types';

export type TemplateSummary = Schemas['TemplateSummary'];
export type Template = Schemas['TemplateDetail'];

const identifyTemplate = (id: string) => ({ params: { path: { template_id: id } } });

export function getTemplatesQuery(siteId: string) {
  const path = { site_id: siteId };
  return queryOptions({
    queryKey: ['templates', siteId],
    queryFn: () =>
      readAllPages((query) => api.GET('/sites/{site_id}/templates', { params: { path, query } })),
  });
}

export function getTemplateQuery(templateId: string) {
  return queryOptions({
    queryKey: ['template', templateId],
    queryFn: () => readBody(api.GET('/templates/{template_id}', identifyTemplate(templateId))),
  });
}

export function getVersionQuery(templateId: string, version: number) {
  const params = { path: { template_id: templateId, version } };
  return queryOptions({
    queryKey: ['templateVersion', templateId, version],
    queryFn: () => readBody(api.GET('/templates/{template_id}/versions/{version}', { params })),
    staleTime: 'static',
  });
}

export function getStarterChecklist() {
  return readBody(api.GET('/starter-checklist'));
}

export function createTemplate(body: Schemas['TemplateCreate']) {
  return readBody(api.POST('/templates', { body }));
}

export function saveDraft(templateId: string, body: Schemas['TemplateEdit']) {
  const options = { ...identifyTemplate(templateId), body };
  return readBody(api.PUT('/templates/{template_id}/draft', options));
}

export function discardDraft(templateId: string) {
  return api.DELETE('/templates/{template_id}/draft', identifyTemplate(templateId));
}

export function publishTemplate(templateId: string, body: Schemas['TemplateEdit']) {
  const options = { ...identifyTemplate(templateId), body };
  return readBody(api.POST('/templates/{template_id}/versions', options));
}

export function retireTemplate(templateId: string) {
  return api.POST('/templates/{template_id}/retire', identifyTemplate(templateId));
}

export function restoreTemplate(templateId: string) {
  return api.POST('/templates/{template_id}/restore', identifyTemplate(templateId));
}

export function copyTemplate(templateId: string, conveyorIds: string[]) {
  const options = { ...identifyTemplate(templateId), body: { conveyorIds } };
  return readBody(api.POST('/templates/{template_id}/copies', options));
}

export function setTemplateInterval(templateId: string, intervalDays: number | null) {
  const options = { ...identifyTemplate(templateId), body: { intervalDays } };
  return readBody(api.PUT('/templates/{template_id}/interval', options));
}
