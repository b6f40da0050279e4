import { useForm, useWatch, type Resolver } from 'react-hook-form';
import type { PersonInput } from '@/lib/api/people';
import { useNow } from '@/lib/hooks/use-now';
import { useI18n } from '@/lib/i18n/use-i18n';
import {
  parsePersonForm,
  type PersonFormErrorKey,
  type PersonFormValues,
} from '@/lib/people/person-form';

function createResolver(
  isSelf: boolean,
  now: Date,
): Resolver<PersonFormValues, unknown, PersonInput> {
  return (values) => {
    const { input, errors } = parsePersonForm(values, isSelf, now);
    if (input) return { values: input, errors: {} };
    const fieldErrors = Object.entries(errors).map(([field, message]) => [
      field,
      { type: 'validate', message },
    ]);
    return { values: {}, errors: Object.fromEntries(fieldErrors) };
  };
}

export function usePersonForm(defaultValues: PersonFormValues, isSelf: boolean) {
  const { t } = useI18n();
  const form = useForm({
    defaultValues,
    resolver: createResolver(isSelf, useNow()),
  });
  const values = useWatch({
    control: form.control,
    compute: (currentValues: PersonFormValues) => currentValues,
  });
  const { errors, isDirty, isSubmitted } = form.formState;

  return {
    values,
    isDirty,
    hasErrors: Object.keys(errors).length > 0,
    handleSubmit: form.handleSubmit,

    getError(field: keyof PersonFormValues): string | undefined {
      const key = errors[field]?.message as PersonFormErrorKey | undefined;
      return key && t(`people.errors.${key}`);
    },

    changeValues(changes: Partial<PersonFormValues>) {
      for (const field of Object.keys(changes) as (keyof PersonFormValues)[]) {
        form.setValue(field, { ...values, ...changes }[field], { shouldDirty: true });
      }
      // One field can clear another's error, so the whole form is validated again.
      if (isSubmitted) void form.trigger();
    },
  };
}

export type PersonFormState = ReturnType<typeof usePersonForm>;
