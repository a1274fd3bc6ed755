import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { colors, radius, spacing, tones, touchTarget, typography, useGutter } from '../theme';
import { matchSuggestions } from '../utils/text';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const MAX_SUGGESTION_COUNT = 3;
const LENGTH_WARNING_FRACTION = 0.9;

interface AutocompleteInputProps extends Omit<TextInputProps, 'style' | 'onChange'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength: number;
  /** In order of preference. */
  candidates: string[];
  suggestionIcon?: IconName;
  error?: string;
}

/**
 * Free text with suggestions below it. react-native-element-dropdown cannot hold a value that is
 * not in its list, or one of several lines, so comments and part numbers use this instead.
 */
export function AutocompleteInput(props: AutocompleteInputProps) {
  const { label, candidates, suggestionIcon = 'history', error, ...inputProps } = props;
  const { value, maxLength, onChangeText } = inputProps;
  const { t } = useTranslation();
  const gutter = { paddingHorizontal: useGutter() };
  const { isStacked } = useTextLayout();
  const [isFocused, setIsFocused] = useState(false);
  // Not tied to focus: a tap on a suggestion can blur the field before the tap lands.
  const [isSuggesting, setIsSuggesting] = useState(false);
  const matches = isSuggesting ? matchSuggestions(candidates, value, MAX_SUGGESTION_COUNT) : [];

  function changeText(text: string, shouldSuggest: boolean) {
    setIsSuggesting(shouldSuggest);
    onChangeText(text);
  }

  return (
    <View style={styles.container}>
      <View style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          {...inputProps}
          aria-label={label}
          placeholderTextColor={colors.placeholder}
          scrollEnabled={false}
          onChangeText={(text) => changeText(text, true)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, gutter]}
        />
        {matches.map((match) => (
          <Touchable
            key={match}
            aria-label={t('input.useSuggestion', { text: match })}
            onPress={() => changeText(match, false)}
            style={[styles.suggestion, gutter]}
          >
            {!isStacked && <Icon name={suggestionIcon} size={18} />}
            <MatchedText text={match} input={value.trim()} />
          </Touchable>
        ))}
      </View>
      {error !== undefined && <FieldError message={error} />}
      {value.length >= maxLength * LENGTH_WARNING_FRACTION && (
        <Text variant="caption" align="right">
          {t('input.length', { length: value.length, maxLength })}
        </Text>
      )}
    </View>
  );
}

function MatchedText({ text, input }: { text: string; input: string }) {
  const startIndex = text.toLowerCase().indexOf(input.toLowerCase());
  const endIndex = startIndex + input.length;
  return (
    <Text color={colors.textSecondary}>
      {text.slice(0, startIndex)}
      <Text variant="row">{text.slice(startIndex, endIndex)}</Text>
      {text.slice(endIndex)}
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: {
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: tones.critical.text },
  input: {
    ...typography.body,
    minHeight: touchTarget.button - 2,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    color: colors.text,
    textAlignVertical: 'top',
  },
  suggestion: {
    minHeight: touchTarget.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
