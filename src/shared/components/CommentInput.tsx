import { useTranslation } from 'react-i18next';

import type { SuggestionKind } from '../database/schema';
import { useSuggestions } from '../hooks/useSuggestions';
import { MAX_COMMENT_LENGTH } from '../utils/text';
import { AutocompleteInput } from './AutocompleteInput';

interface CommentInputProps {
  value: string;
  onChangeText: (text: string) => void;
  kind?: SuggestionKind;
  label?: string;
  placeholder?: string;
  error?: string;
  /** Text from the open form, which is offered before the saved suggestions. */
  recentTexts?: string[];
}

export function CommentInput({ kind = 'comment', recentTexts = [], ...props }: CommentInputProps) {
  const { t } = useTranslation();
  const savedTexts = useSuggestions(kind);
  return (
    <AutocompleteInput
      label={t('comment.label')}
      placeholder={t('comment.placeholder')}
      multiline
      maxLength={MAX_COMMENT_LENGTH}
      candidates={[...recentTexts, ...savedTexts]}
      {...props}
    />
  );
}
