import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { type Draft, readDraft, saveDraft } from '../../session/formDrafts';
import { useDevice } from '../../store/platform';

/**
 * A form whose typed text survives leaving its screen and restarting the app. `name` is a
 * `DraftName`. Checkboxes are not kept, because a consent applies to the version that was shown.
 */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues>(
  name: string,
  schema: z.ZodType<Output, Input>,
  initialValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const { secureStorage, crashReporter } = useDevice();
  const [defaultValues] = useState(initialValues);
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { getValues, setValue, subscribe } = form;

  useEffect(() => {
    function restoreDraft(draft: Draft): void {
      const mergedText = { ...draft, ...getEditedText(getValues(), defaultValues) };
      for (const [fieldName, text] of Object.entries(mergedText)) {
        setValue(fieldName as Path<Input>, text as PathValue<Input, Path<Input>>);
      }
    }

    const { reportError } = crashReporter;
    readDraft(secureStorage, name).then(restoreDraft).catch(reportError);
    return subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        saveDraft(secureStorage, name, getEditedText(values, defaultValues)).catch(reportError),
    });
  }, [secureStorage, crashReporter, name, defaultValues, getValues, setValue, subscribe]);

  return form;
}

function getEditedText(values: FieldValues, defaultValues: FieldValues): Draft {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([fieldName, value]) => typeof value === 'string' && value !== defaultValues[fieldName],
    ),
  );
}
