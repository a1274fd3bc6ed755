import { Stack, Text, TextInput } from '@mantine/core';

import { Card } from '../../../shared/components';
import type { TemplateEditor } from '../hooks/useTemplateEditor';
import type { Template } from '../templateApi';
import classes from './builder.module.css';
import { PhonePreview } from './PhonePreview';
import { QuestionList } from './QuestionList';
import { SaveBar } from './SaveBar';

export function Builder({ template, editor }: { template: Template; editor: TemplateEditor }) {
  const { content } = editor;
  return (
    <div className={classes.columns}>
      <Stack>
        <Card>
          <TextInput
            id="template-name"
            label="Template name"
            maxLength={100}
            value={content.name}
            error={editor.showsErrors && !content.name.trim() && 'Enter a name.'}
            onChange={({ currentTarget: { value: name } }) =>
              editor.updateContent((current) => ({ ...current, name }))
            }
          />
        </Card>
        <QuestionList editor={editor} />
        <SaveBar template={template} editor={editor} />
      </Stack>
      <div className={classes.aside}>
        <PhonePreview
          content={content}
          conveyorCode={template.conveyorCode}
          questionId={editor.selectedId}
          onSelectQuestion={editor.selectQuestion}
        />
        <Text size="xs" c="dimmed" ta="center" mt={10}>
          How a technician sees this question
        </Text>
      </div>
    </div>
  );
}
