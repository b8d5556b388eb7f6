import { pickChangedFields } from '../model/common/comparison';

export type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

/** An editor's unsaved values. Only `dirtyFields` are saved, so edits from other devices survive. */
export interface DraftState<Values> {
  initialValues: Values;
  values: Values;
  dirtyFields: (keyof Values)[];
  errors: FieldErrors<Values>;
}

type DraftAction<Values> =
  | { type: 'setFields'; fields: Partial<Values> }
  | { type: 'setErrors'; errors: FieldErrors<Values> };

export function createDraftState<Values>(
  initialValues: Values,
): DraftState<Values> {
  return { initialValues, values: initialValues, dirtyFields: [], errors: {} };
}

export function reduceDraft<Values extends object>(
  state: DraftState<Values>,
  action: DraftAction<Values>,
): DraftState<Values> {
  if (action.type === 'setErrors') {
    return { ...state, errors: action.errors };
  }
  const values = { ...state.values, ...action.fields };
  const errors = { ...state.errors };
  for (const name of Object.keys(action.fields)) {
    delete errors[name as keyof Values];
  }
  const dirtyFields = Object.keys(
    pickChangedFields(state.initialValues, values),
  ) as (keyof Values)[];
  return { ...state, values, dirtyFields, errors };
}
