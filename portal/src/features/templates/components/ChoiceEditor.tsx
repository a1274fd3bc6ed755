import { ActionIcon, Button, Input, TextInput } from '@mantine/core';
import { mdiClose, mdiPlus } from '@mdi/js';

import type { Outcome } from '../../../shared/api/types';
import { Icon, OUTCOMES, SelectMenu } from '../../../shared/components';
import { tones } from '../../../shared/theme/theme';
import {
  type Choice,
  createChoice,
  findChoiceError,
  MAX_CHOICE_COUNT,
  MIN_CHOICE_COUNT,
  moveItem,
  type Question,
} from '../questions';
import classes from './builder.module.css';
import { SortableItem, SortableList } from './SortableList';

const OUTCOME_OPTIONS = Object.entries(OUTCOMES).map(([value, { label }]) => ({
  value: value as Outcome,
  label,
}));
const PLACEHOLDERS: Record<Outcome, string> = {
  ok: 'What good looks like',
  corrective: 'What needs repair',
  critical: 'What is unsafe',
};

interface Props {
  question: Question;
  showsErrors: boolean;
  onChange: (choices: Choice[]) => void;
}

export function ChoiceEditor({ question, showsErrors, onChange }: Props) {
  const { choices } = question;
  const isFull = choices.length >= MAX_CHOICE_COUNT;
  return (
    <div role="group" aria-label="Choices">
      <Input.Label component="div" fw={600}>
        Choices
      </Input.Label>
      <Input.Description mb={8} fz="xs">
        Corrective raises an event. Critical also sends SMS and email alerts.
      </Input.Description>
      <SortableList
        onMove={(fromIndex, toIndex) => onChange(moveItem(choices, fromIndex, toIndex))}
      >
        {choices.map((choice, index) => (
          <SortableItem key={choice.id} id={choice.id} index={index} label={`choice ${index + 1}`}>
            {(handle) => (
              <div className={classes.choice}>
                {handle}
                <TextInput
                  aria-label={`Choice ${index + 1}`}
                  placeholder={PLACEHOLDERS[choice.outcome]}
                  maxLength={100}
                  value={choice.label}
                  error={showsErrors && findChoiceError(question, index)}
                  onChange={({ currentTarget }) =>
                    onChange(choices.with(index, { ...choice, label: currentTarget.value }))
                  }
                />
                <SelectMenu
                  name={`Outcome of choice ${index + 1}`}
                  value={choice.outcome}
                  options={OUTCOME_OPTIONS}
                  onChange={(outcome) => onChange(choices.with(index, { ...choice, outcome }))}
                  leftSection={<Icon path={OUTCOMES[choice.outcome].icon} size={16} />}
                  variant="light"
                  justify="space-between"
                  w={152}
                  px={12}
                  bg={tones[choice.outcome].background}
                  c={tones[choice.outcome].text}
                />
                <ActionIcon
                  aria-label={`Remove choice ${index + 1}`}
                  mt={4}
                  disabled={choices.length <= MIN_CHOICE_COUNT}
                  bg="transparent"
                  onClick={() => onChange(choices.toSpliced(index, 1))}
                >
                  <Icon path={mdiClose} size={18} />
                </ActionIcon>
              </div>
            )}
          </SortableItem>
        ))}
      </SortableList>
      <Button
        size="xs"
        variant="subtle"
        leftSection={<Icon path={mdiPlus} size={16} />}
        disabled={isFull}
        onClick={() => onChange([...choices, createChoice('corrective')])}
      >
        {isFull ? `A question takes ${MAX_CHOICE_COUNT} choices at most` : 'Add choice'}
      </Button>
    </div>
  );
}
