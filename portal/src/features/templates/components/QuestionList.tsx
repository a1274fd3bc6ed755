import { Button, Stack } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { memo } from 'react';

import { Icon } from '../../../shared/components';
import { type QuestionCommands, useQuestionCommands } from '../hooks/useQuestionCommands';
import type { TemplateEditor } from '../hooks/useTemplateEditor';
import { listQuestionActions } from '../questionActions';
import { createQuestion, MAX_QUESTION_COUNT, type Question } from '../questions';
import { QuestionCard } from './QuestionCard';
import { SortableItem, SortableList } from './SortableList';

interface ItemProps {
  question: Question;
  index: number;
  questionCount: number;
  isSelected: boolean;
  showsErrors: boolean;
  commands: QuestionCommands;
}

const QuestionItem = memo(function QuestionItem(props: ItemProps) {
  const { index, questionCount, commands, ...cardProps } = props;
  const { question, isSelected } = cardProps;
  return (
    <SortableItem id={question.id} index={index} label={`question ${index + 1}`}>
      {(handle) => (
        <QuestionCard
          {...cardProps}
          number={index + 1}
          handle={handle}
          actions={listQuestionActions(commands, question, index, questionCount)}
          onToggle={() => commands.select(isSelected ? null : question.id)}
          onChange={(changes) => commands.update(index, changes)}
        />
      )}
    </SortableItem>
  );
});

export function QuestionList({ editor }: { editor: TemplateEditor }) {
  const { questions } = editor.content;
  const commands = useQuestionCommands(editor);
  const isFull = questions.length >= MAX_QUESTION_COUNT;
  return (
    <Stack gap={4}>
      <SortableList onMove={commands.move}>
        {questions.map((question, index) => (
          <QuestionItem
            key={question.id}
            question={question}
            index={index}
            questionCount={questions.length}
            isSelected={question.id === editor.selectedId}
            showsErrors={editor.showsErrors}
            commands={commands}
          />
        ))}
      </SortableList>
      <Button
        variant="default"
        radius={16}
        h={52}
        style={{ borderStyle: 'dashed' }}
        leftSection={<Icon path={mdiPlus} size={18} />}
        disabled={isFull}
        onClick={() => commands.insert(questions.length, createQuestion())}
      >
        {isFull ? `A template takes ${MAX_QUESTION_COUNT} questions at most` : 'Add question'}
      </Button>
    </Stack>
  );
}
