import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

const DRAFT_KEY = 'formDraft';

/**
 * A form whose typed values are still there after leaving its screen and coming back.
 * Drafts are personal data, so they stay in the query cache, which signing out clears.
 */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues>(
  name: string,
  schema: z.ZodType<Output, Input>,
  initialValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const queryClient = useQueryClient();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues:
      queryClient.getQueryData<DefaultValues<Input>>([DRAFT_KEY, name]) ?? initialValues,
  });
  const { subscribe } = form;

  useEffect(() => {
    queryClient.setQueryDefaults([DRAFT_KEY], { gcTime: Infinity });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => queryClient.setQueryData([DRAFT_KEY, name], { ...values }),
    });
  }, [queryClient, name, subscribe]);

  return form;
}
