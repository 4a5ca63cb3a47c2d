import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError, type ErrorCode } from '@messenger/protocol';
import { type Control, type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { getErrorText, isExpectedError } from '../../i18n/error-text';
import { useServices } from '../../shell/app-services';

export const SERVER_ERROR_TYPE = 'server';

interface AppFormOptions<Input extends FieldValues, Output extends FieldValues> {
  /** Built from the protocol's field schemas, so the form and the server apply the same rules. */
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit: (values: Output) => Promise<void>;
  /** The field under which each server error appears. Other errors appear above the submit button. */
  fieldByErrorCode?: Partial<Record<ErrorCode, Path<Input>>>;
}

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** False during a submission, so that onSubmit can leave the screen. */
  hasUnsavedChanges: boolean;
  errorText?: string;
}

export interface AppForm<Input extends FieldValues, Output> extends FormSubmission {
  control: Control<Input, unknown, Output>;
  /** Validates and submits like submitForm, with another handler. */
  submitWith: (handler: (values: Output) => Promise<void>) => void;
}

export function useAppForm<Input extends FieldValues, Output extends FieldValues>(
  options: AppFormOptions<Input, Output>,
): AppForm<Input, Output> {
  const { reportError } = useServices();
  const { control, handleSubmit, setError, formState } = useForm<Input, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: options.defaultValues,
  });
  // formState is a proxy that subscribes only to the properties that a render reads.
  const { isDirty, isSubmitting, isSubmitSuccessful } = formState;

  function showError(error: unknown): void {
    if (!isExpectedError(error)) reportError(error);
    const fieldName = error instanceof ApiError ? options.fieldByErrorCode?.[error.code] : undefined;
    setError(fieldName ?? 'root', { type: SERVER_ERROR_TYPE, message: getErrorText(error) });
  }

  function submitWith(handler: (values: Output) => Promise<void>): void {
    if (!isSubmitting) {
      handleSubmit((values) => handler(values).catch(showError))().catch(reportError);
    }
  }

  return {
    control,
    submitWith,
    submitForm: () => submitWith(options.onSubmit),
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting && !isSubmitSuccessful,
    errorText: formState.errors.root?.message,
  };
}
