import { Tabs } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiTrashCanOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { useNavigate, useParams } from 'react-router';

import {
  ActionMenu,
  confirmAction,
  type MenuAction,
  Notice,
  Page,
  QueryState,
  UnsavedWorkGuard,
} from '../../../shared/components';
import { useRecordSite } from '../../../shared/session/workspace';
import { formatConveyor } from '../../../shared/utils/text';
import { Builder } from '../components/Builder';
import { CopyTemplateDialog } from '../components/CopyTemplateDialog';
import { IntervalButton } from '../components/IntervalButton';
import { TemplateStatusPills } from '../components/TemplateStatusPills';
import { VersionList } from '../components/VersionList';
import { useTemplateActions } from '../hooks/useTemplateActions';
import { type TemplateEditor, useTemplateEditor } from '../hooks/useTemplateEditor';
import type { Content } from '../questions';
import { discardDraft, getTemplateQuery, type Template } from '../templateApi';

const PARENT = { label: 'Templates', path: '/templates' };

export function TemplatePage() {
  const query = useQuery(getTemplateQuery(useParams().templateId!));
  useRecordSite(query.data?.siteId);
  if (query.data) return <LoadedTemplatePage key={query.data.id} template={query.data} />;
  return (
    <Page title="Template" parent={PARENT}>
      <QueryState query={query} isPage>
        {() => null}
      </QueryState>
    </Page>
  );
}

function useDiscardAction(template: Template, editor: TemplateEditor): MenuAction {
  const navigate = useNavigate();
  const isPublished = template.currentVersion > 0;
  const label = isPublished ? 'Discard draft' : 'Delete template';
  return {
    label,
    icon: mdiTrashCanOutline,
    isDestructive: true,
    isHidden: !template.hasDraft && !editor.isDirty,
    onClick: () =>
      confirmAction({
        title: `${label}?`,
        message: isPublished
          ? `Every change since version ${template.currentVersion} is lost.`
          : 'It was never published, so no inspection uses it. This cannot be undone.',
        confirmLabel: label,
        isDestructive: true,
        run: () => discardDraft(template.id),
        onSuccess: () => {
          // Removes the unsaved-work guard before the navigation reaches it.
          flushSync(editor.discardEdit);
          if (!isPublished) void navigate(PARENT.path, { replace: true });
        },
      }),
  };
}

function LoadedTemplatePage({ template }: { template: Template }) {
  const editor = useTemplateEditor(template);
  const [tab, setTab] = useState<string | null>('questions');
  const [isCopying, copyDialog] = useDisclosure();
  const actions = [
    ...useTemplateActions(template, copyDialog.open),
    useDiscardAction(template, editor),
  ];

  function editFromVersion(content: Content): void {
    editor.updateContent(() => content);
    setTab('questions');
  }

  return (
    <Page
      title={template.name}
      description={formatConveyor(template.conveyorCode, template.conveyorName)}
      parent={PARENT}
      badges={<TemplateStatusPills template={template} />}
      actions={
        <>
          <IntervalButton template={template} />
          <ActionMenu subject="this template" actions={actions} />
        </>
      }
    >
      {template.retiredAt && (
        <Notice tone="corrective">
          This template is retired. Phones do not offer it, and its inspections are rejected until
          you restore it.
        </Notice>
      )}
      <Tabs value={tab} onChange={setTab} keepMounted={false}>
        <Tabs.List mb="md">
          <Tabs.Tab value="questions">Questions ({editor.content.questions.length})</Tabs.Tab>
          <Tabs.Tab value="versions">Versions ({template.versions.length})</Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value="questions">
          <Builder template={template} editor={editor} />
        </Tabs.Panel>
        <Tabs.Panel value="versions">
          <VersionList template={template} onEdit={editor.isDirty ? undefined : editFromVersion} />
        </Tabs.Panel>
      </Tabs>
      {editor.isDirty && <UnsavedWorkGuard />}
      {isCopying && <CopyTemplateDialog template={template} onClose={copyDialog.close} />}
    </Page>
  );
}
