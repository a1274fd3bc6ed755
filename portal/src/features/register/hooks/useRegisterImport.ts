import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useSite } from '../../../shared/session/workspace';
import { type ImportAnswers, type ImportRequest, sendImport } from '../importApi';

/** Each step sends the file again with the answers so far: the server keeps nothing between. */
export function useRegisterImport() {
  const site = useSite();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const mutation = useMutation({
    mutationFn: (request: ImportRequest) => sendImport(site.id, request, setUploadedFraction),
    onMutate: () => setUploadedFraction(0),
  });
  const request = mutation.variables;

  function resendRequest(changes: Partial<ImportRequest> = {}): void {
    if (request) mutation.mutate({ ...request, ...changes });
  }

  return {
    request,
    uploadedFraction,
    isPending: mutation.isPending,
    result: mutation.data,
    error: mutation.error,
    checkFile: (file: File) => mutation.mutate({ file, answers: {}, isDryRun: true }),
    answer: (answers: ImportAnswers) =>
      resendRequest({ answers: { ...request?.answers, ...answers }, isDryRun: true }),
    confirm: () => resendRequest({ isDryRun: false }),
    retry: () => resendRequest(),
    reset: mutation.reset,
  };
}

export type RegisterImport = ReturnType<typeof useRegisterImport>;
