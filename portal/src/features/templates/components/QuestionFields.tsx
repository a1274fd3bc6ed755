import { Group, Stack, Switch, Textarea, TextInput } from '@mantine/core';

import { findTextError, type Question } from '../questions';
import classes from './builder.module.css';
import { ChoiceEditor } from './ChoiceEditor';

interface Props {
  question: Question;
  showsErrors: boolean;
  onChange: (changes: Partial<Question>) => void;
}

export function QuestionFields({ question, showsErrors, onChange }: Props) {
  return (
    <Stack className={classes.fields}>
      <Group align="start" gap={12}>
        <Textarea
          label="Question"
          flex="3 1 280px"
          autosize
          rows={1}
          styles={{ input: { paddingBlock: 10 } }}
          maxLength={300}
          autoFocus={!question.text}
          value={question.text}
          error={showsErrors && findTextError(question)}
          onChange={({ currentTarget }) => onChange({ text: currentTarget.value })}
        />
        <TextInput
          label="Section (optional)"
          flex="1 1 160px"
          maxLength={60}
          value={question.section ?? ''}
          onChange={({ currentTarget }) => onChange({ section: currentTarget.value || null })}
        />
      </Group>
      <ChoiceEditor
        question={question}
        showsErrors={showsErrors}
        onChange={(choices) => onChange({ choices })}
      />
      <Group gap={28}>
        <Switch
          label="Required"
          checked={question.required}
          onChange={({ currentTarget }) => onChange({ required: currentTarget.checked })}
        />
        <Switch
          label="Allow photos"
          checked={question.allowPhoto}
          onChange={({ currentTarget }) => onChange({ allowPhoto: currentTarget.checked })}
        />
      </Group>
    </Stack>
  );
}
