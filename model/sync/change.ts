import type { Mutation } from './protocol';
import type { EditableFields, EditableType } from './recordTypes';

/** An edit to save. The record store makes it a mutation by adding an id and a timestamp. */
export type Change = Omit<Mutation, 'id' | 'updatedAt'>;

export function buildUpsert<Type extends EditableType>(
  type: Type,
  recordId: string,
  fields: Partial<EditableFields<Type>>,
): Change {
  return { type, recordId, operation: 'upsert', fields };
}

export function buildDelete(type: EditableType, recordId: string): Change {
  return { type, recordId, operation: 'delete', fields: {} };
}
