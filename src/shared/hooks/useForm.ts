import {useEffect, useRef, useState} from 'react';
import {
  set,
  useController,
  useForm as useHookForm,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';
import {refusalOf} from '@core/commands/commandClient';
import {useCommand} from '@core/commands/useCommand';
import {refusalText} from '@core/i18n/pooledText';
import type {Command, InputOf, ResultOf} from '@domain/kernel/defineCommand';
import type {RefusalDetails} from '@domain/kernel/Refusal';
import {refusalFromIssue} from '@domain/kernel/refusalFromIssue';

/** What a form's frame needs, whatever the values are. */
export interface FormStatus {
  submit(): Promise<void>;
  isBusy: boolean;
  isDirty: boolean;
  hasFieldErrors: boolean;
  /** True from the moment that a submission succeeds, before React has rendered that. */
  isLeavingAfterSave(): boolean;
  /** A refusal that belongs beside none of the fields on screen. */
  refusal: RefusalDetails | null;
}

export interface Form<Values extends FieldValues> extends UseFormReturn<Values>, FormStatus {
  shownFields: Set<string>;
}

interface FormOptions<Values, Result> {
  defaults: DefaultValues<Values>;
  onDone?(result: Result, values: Values): void;
}

/** A form checked against the schema that the server uses, with each refusal beside its field. */
export function useForm<Values extends FieldValues, Result>(
  schema: z.ZodType<unknown, Values>,
  save: (values: Values) => Promise<Result>,
  {defaults, onDone}: FormOptions<NoInfer<Values>, Result>,
): Form<Values> {
  const [shownFields] = useState(() => new Set<string>());
  const [refusal, setRefusal] = useState<RefusalDetails | null>(null);
  const isSaved = useRef(false);
  const isSaving = useRef(false);
  const refusalsOf = (values: Values) =>
    schema.safeParse(values).error?.issues.map(issue => refusalFromIssue(issue).details) ?? [];

  const form = useHookForm<Values>({
    defaultValues: defaults,
    resolver(values) {
      const errors: FieldErrors<Values> = {};
      const found = refusalsOf(values);
      // Reversed, so that a field with two faults ends up showing the first.
      found
        .reverse()
        .forEach(each =>
          set(errors, each.field || 'form', {type: each.code, message: refusalText(each)}),
        );
      return found.length > 0 ? {values: {}, errors} : {values, errors: {}};
    },
  });

  async function onValid(values: Values) {
    try {
      const result = await save(values);
      isSaved.current = true;
      form.reset(values);
      onDone?.(result, values);
    } catch (error) {
      const refused = refusalOf(error);
      if (refused.field && shownFields.has(refused.field)) {
        form.setError(
          refused.field as FieldPath<Values>,
          {type: refused.code, message: refusalText(refused)},
          {shouldFocus: true},
        );
      } else {
        setRefusal(refused);
      }
    }
  }

  async function submit() {
    if (!isSaving.current) {
      isSaving.current = true;
      setRefusal(null);
      await form.handleSubmit(onValid, () =>
        setRefusal(
          refusalsOf(form.getValues()).find(({field = ''}) => !shownFields.has(field)) ?? null,
        ),
      )();
      isSaving.current = false;
      isSaved.current = false;
    }
  }

  const {isSubmitting, isDirty, errors} = form.formState;
  return {
    ...form,
    shownFields,
    submit,
    refusal,
    isDirty,
    hasFieldErrors: Object.keys(errors).length > 0,
    isBusy: isSubmitting,
    isLeavingAfterSave: () => isSaved.current,
  };
}

/** The form of a command: its values are the command's input. */
export function useCommandForm<Of extends Command<z.ZodType<unknown, FieldValues>>>(
  command: Of,
  options: FormOptions<InputOf<Of>, ResultOf<Of>>,
): Form<InputOf<Of>> {
  return useForm(command.input as z.ZodType<unknown, InputOf<Of>>, useCommand(command), options);
}

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: FieldPath<NoInfer<Values>>;
  label: string;
  hint?: string;
}

/** Binds an input to a form. `Value` is what that kind of input holds. */
export function useField<Value, Values extends FieldValues>(
  {control, shownFields}: Form<Values>,
  name: FieldPath<Values>,
) {
  const {field, fieldState} = useController({control, name});
  useEffect(() => {
    shownFields.add(name);
    return () => {
      shownFields.delete(name);
    };
  }, [shownFields, name]);
  const value: Value | undefined = field.value;
  const onChange: (next: Value) => void = field.onChange;
  return {value, onChange, onBlur: field.onBlur, ref: field.ref, error: fieldState.error?.message};
}
