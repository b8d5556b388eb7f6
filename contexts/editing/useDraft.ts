import { useReducer } from 'react';
import type { z } from 'zod';
import {
  createDraftState,
  reduceDraft,
  type DraftState,
  type FieldErrors,
} from '../../stores/reduceDraft';

/** The props that connect an input to one field of a draft. */
export interface FieldBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export interface Draft<Values> extends DraftState<Values> {
  isDirty: boolean;
  hasErrors: boolean;
  setFields(fields: Partial<Values>): void;
  bindField<Name extends keyof Values>(name: Name): FieldBinding<Values[Name]>;
  /** Returns the values parsed by `schema`. If they are invalid, sets `errors` and returns null. */
  parseValues<Output>(schema: z.ZodType<Output>): Output | null;
}

/** Holds a form's values. Only the first render's `initialValues` is used. */
export function useDraft<Values extends object>(
  initialValues: Values,
): Draft<Values> {
  const [state, dispatch] = useReducer(
    reduceDraft<Values>,
    initialValues,
    createDraftState,
  );
  const setFields = (fields: Partial<Values>): void =>
    dispatch({ type: 'setFields', fields });

  return {
    ...state,
    isDirty: state.dirtyFields.length > 0,
    hasErrors: Object.keys(state.errors).length > 0,
    setFields,
    bindField: name => ({
      value: state.values[name],
      error: state.errors[name],
      onChange: value =>
        setFields({ [name]: value } as unknown as Partial<Values>),
    }),
    parseValues(schema) {
      const result = schema.safeParse(state.values);
      const errors: FieldErrors<Values> = {};
      for (const { path, message } of result.error?.issues ?? []) {
        errors[path[0] as keyof Values] ??= message;
      }
      dispatch({ type: 'setErrors', errors });
      return result.success ? result.data : null;
    },
  };
}
