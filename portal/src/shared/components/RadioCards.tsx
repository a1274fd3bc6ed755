import { Radio, type RadioGroupProps, Stack, Text } from '@mantine/core';

import classes from './RadioCards.module.css';

interface Props extends Omit<RadioGroupProps, 'children'> {
  options: { value: string; label: string; description: string }[];
}

/** A choice between a few options that each need a sentence. */
export function RadioCards({ options, ...groupProps }: Props) {
  return (
    <Radio.Group {...groupProps}>
      <Stack gap={8}>
        {options.map(({ value, label, description }) => (
          <Radio.Card
            key={value}
            value={value}
            className={classes.card}
            disabled={groupProps.disabled}
          >
            <Radio.Indicator />
            <div>
              <Text size="sm" fw={600}>
                {label}
              </Text>
              <Text size="xs" c="dimmed">
                {description}
              </Text>
            </div>
          </Radio.Card>
        ))}
      </Stack>
    </Radio.Group>
  );
}
