import { listSuggestions } from '../database/repositories/suggestionRepository';
import { type SuggestionKind, suggestions } from '../database/schema';
import { useLocalQuery } from './useLocalQuery';

export function useSuggestions(kind: SuggestionKind): string[] {
  const { data } = useLocalQuery({
    key: ['suggestions', kind],
    tables: [suggestions],
    read: (queries) => listSuggestions(queries, kind),
  });
  return data ?? [];
}
