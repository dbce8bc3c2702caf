import {
  type CallableName,
  type CallableRequest,
  callables,
  Refusal,
  type RefusalCode,
} from '@phusa/core';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useCallable } from '../../api/useCallable';
import { useSchemaForm } from '../../forms/useSchemaForm';
import Button, { type ButtonKind } from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import Dialog from './Dialog';
import { useDialogControls } from './DialogHost';
import { useDiscardGuard } from './useDiscardGuard';

type Props<Name extends CallableName> = {
  callable: Name;
  title: string;
  description?: string;
  submitLabel?: string;
  submitKind?: ButtonKind;
  isWide?: boolean;
  /** Fields shown below the notice of a refusal, with which staff answer it. */
  refusalFields?: Partial<Record<RefusalCode, ComponentType<{ refusal: Refusal }>>>;
  children?: ReactNode;
} & (
  | { defaultValues: CallableRequest<Name>; inputSchema?: undefined }
  | { defaultValues: FieldValues; inputSchema: z.ZodType }
);

/**
 * A form that calls one function, validated by that function's own request schema.
 * `inputSchema` first converts typed text. A value with no field is sent as it is,
 * so a dialog with no fields is a confirmation.
 */
export default function FormDialog<Name extends CallableName>({
  callable,
  defaultValues,
  inputSchema,
  submitLabel,
  submitKind = 'primary',
  refusalFields,
  children,
  ...dialogProps
}: Props<Name>): ReactElement {
  const { t } = useTranslation();
  const { closeDialog, announceSaved } = useDialogControls();
  const requestSchema: z.ZodType = callables[callable].request;
  const form = useSchemaForm(
    inputSchema?.pipe(requestSchema) ?? requestSchema,
    defaultValues as FieldValues,
  );
  const guard = useDiscardGuard(form.formState.isDirty);
  const { mutate, isPending, error } = useCallable(callable);
  const refusal = error instanceof Refusal ? error : null;
  const RefusalField = refusal && refusalFields?.[refusal.code];

  const submitForm = form.handleSubmit(request =>
    mutate(request as CallableRequest<Name>, {
      onSuccess() {
        closeDialog();
        announceSaved();
      },
    }),
  );

  function dismissDialog(): void {
    if (!isPending) {
      guard.requestClose();
    }
  }

  return (
    <Dialog {...dialogProps} onDismiss={dismissDialog}>
      <form noValidate onSubmit={submitForm} className="flex min-h-0 flex-col">
        <div className="flex flex-col gap-4 scroll-py-12 overflow-y-auto px-6 py-4 empty:pb-0">
          <FormProvider {...form}>{children}</FormProvider>
        </div>
        <div className="flex flex-col gap-3 border-t px-6 py-4">
          <ErrorNotice error={error} />
          {RefusalField ? (
            <FormProvider {...form}>
              <RefusalField refusal={refusal} />
            </FormProvider>
          ) : null}
          {guard.isAsking ? (
            <div key="discard" role="alert" className="flex flex-wrap items-center gap-2">
              <p className="flex-1 text-caution">{t('common.discardQuestion')}</p>
              <Button autoFocus onClick={guard.keepEditing}>
                {t('common.keepEditing')}
              </Button>
              <Button kind="danger" onClick={guard.discardChanges}>
                {t('common.discard')}
              </Button>
            </div>
          ) : (
            <div key="submit" className="flex justify-end gap-2">
              <Button disabled={isPending} onClick={dismissDialog}>
                {t('common.cancel')}
              </Button>
              <Button type="submit" kind={submitKind} disabled={isPending}>
                {isPending ? t('common.saving') : (submitLabel ?? t('common.save'))}
              </Button>
            </div>
          )}
        </div>
      </form>
    </Dialog>
  );
}
