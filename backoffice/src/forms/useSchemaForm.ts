import { toNestErrors } from '@hookform/resolvers';
import { type FieldError, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { getInputProblem } from './inputProblems';

/** A form that submits the output of `schema` and shows its issues in the user's language. */
export function useSchemaForm<Output>(
  schema: z.ZodType<Output>,
  defaultValues: FieldValues,
): UseFormReturn<FieldValues, unknown, Output> {
  const { t } = useTranslation();
  return useForm<FieldValues, unknown, Output>({
    defaultValues,
    // `zodResolver` passes on only an issue's message, which lacks the limit that ours name.
    resolver(values, _context, options) {
      const result = schema.safeParse(values);
      if (result.success) {
        return { values: result.data, errors: {} };
      }
      const errors: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        const { rule, limit } = getInputProblem(issue);
        const fieldName = issue.path.filter(key => typeof key === 'string').join('.');
        errors[fieldName] ??= { type: rule, message: t(`inputRules.${rule}`, { limit }) };
      }
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
}
