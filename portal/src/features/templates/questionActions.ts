import {
  mdiArrowDown,
  mdiArrowUp,
  mdiContentDuplicate,
  mdiPlus,
  mdiTrashCanOutline,
} from '@mdi/js';

import type { MenuAction } from '../../shared/components';
import { showUndo } from '../../shared/utils/toasts';
import type { QuestionCommands } from './hooks/useQuestionCommands';
import { createQuestion, duplicateQuestion, MAX_QUESTION_COUNT, type Question } from './questions';

export function listQuestionActions(
  commands: QuestionCommands,
  question: Question,
  index: number,
  questionCount: number,
): MenuAction[] {
  const isFull = questionCount >= MAX_QUESTION_COUNT;
  return [
    {
      label: 'Add a question below',
      icon: mdiPlus,
      isHidden: isFull,
      onClick: () => commands.insert(index + 1, createQuestion()),
    },
    {
      label: 'Duplicate',
      icon: mdiContentDuplicate,
      isHidden: isFull,
      onClick: () => commands.insert(index + 1, duplicateQuestion(question)),
    },
    {
      label: 'Move up',
      icon: mdiArrowUp,
      isHidden: index === 0,
      onClick: () => commands.move(index, index - 1),
    },
    {
      label: 'Move down',
      icon: mdiArrowDown,
      isHidden: index === questionCount - 1,
      onClick: () => commands.move(index, index + 1),
    },
    {
      label: 'Delete',
      icon: mdiTrashCanOutline,
      isDestructive: true,
      onClick: () => {
        commands.remove(index);
        showUndo(`Question ${index + 1} deleted`, () => commands.insert(index, question));
      },
    },
  ];
}
