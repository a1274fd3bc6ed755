import { Button, Stack } from '@mantine/core';
import {
  mdiArrowDown,
  mdiArrowUp,
  mdiContentDuplicate,
  mdiPlus,
  mdiTrashCanOutline,
} from '@mdi/js';

import { Icon, type MenuAction } from '../../../shared/components';
import { showUndo } from '../../../shared/utils/toasts';
import type { TemplateEditor } from '../hooks/useTemplateEditor';
import {
  createQuestion,
  duplicateQuestion,
  MAX_QUESTION_COUNT,
  moveItem,
  type Question,
} from '../questions';
import { QuestionCard } from './QuestionCard';
import { SortableList } from './SortableList';

export function QuestionList({ editor }: { editor: TemplateEditor }) {
  const { content, selectedId, selectQuestion, updateQuestions } = editor;
  const { questions } = content;
  const isFull = questions.length >= MAX_QUESTION_COUNT;

  function insertQuestion(index: number, question: Question): void {
    updateQuestions((current) =>
      current.filter(({ id }) => id !== question.id).toSpliced(index, 0, question),
    );
    selectQuestion(question.id);
  }

  function moveQuestion(fromIndex: number, toIndex: number): void {
    updateQuestions((current) => moveItem(current, fromIndex, toIndex));
  }

  function listActions(question: Question, index: number): MenuAction[] {
    return [
      {
        label: 'Add a question below',
        icon: mdiPlus,
        isHidden: isFull,
        onClick: () => insertQuestion(index + 1, createQuestion()),
      },
      {
        label: 'Duplicate',
        icon: mdiContentDuplicate,
        isHidden: isFull,
        onClick: () => insertQuestion(index + 1, duplicateQuestion(question)),
      },
      {
        label: 'Move up',
        icon: mdiArrowUp,
        isHidden: index === 0,
        onClick: () => moveQuestion(index, index - 1),
      },
      {
        label: 'Move down',
        icon: mdiArrowDown,
        isHidden: index === questions.length - 1,
        onClick: () => moveQuestion(index, index + 1),
      },
      {
        label: 'Delete',
        icon: mdiTrashCanOutline,
        isDestructive: true,
        onClick: () => {
          updateQuestions((current) => current.toSpliced(index, 1));
          showUndo(`Question ${index + 1} deleted`, () => insertQuestion(index, question));
        },
      },
    ];
  }

  return (
    <Stack gap={4}>
      <SortableList
        items={questions}
        getLabel={(index) => `question ${index + 1}`}
        onMove={moveQuestion}
        renderItem={(question, index, handle) => (
          <QuestionCard
            question={question}
            number={index + 1}
            handle={handle}
            actions={listActions(question, index)}
            isSelected={question.id === selectedId}
            showsErrors={editor.showsErrors}
            onToggle={() => selectQuestion(question.id === selectedId ? null : question.id)}
            onChange={(changes) =>
              updateQuestions((current) => current.with(index, { ...current[index]!, ...changes }))
            }
          />
        )}
      />
      <Button
        variant="default"
        radius={16}
        h={52}
        style={{ borderStyle: 'dashed' }}
        leftSection={<Icon path={mdiPlus} size={18} />}
        disabled={isFull}
        onClick={() => insertQuestion(questions.length, createQuestion())}
      >
        {isFull ? `A template takes ${MAX_QUESTION_COUNT} questions at most` : 'Add question'}
      </Button>
    </Stack>
  );
}
