import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { RecordTables } from '../model/sync/RecordTable';
import type { RecordMap, RecordType } from '../model/sync/recordTypes';
import type { Account } from '../stores/account';
import type { RecordState } from '../stores/recordStore';
import { useRequiredContext } from './useRequiredContext';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useRecordState<Value>(
  selectValue: (state: RecordState) => Value,
): Value {
  return useStore(useAccount().recordStore, selectValue);
}

export function useTable<Type extends RecordType>(
  type: Type,
): RecordTables[Type] {
  return useRecordState(state => state.tables[type]);
}

/** Returns the tables of `types` in an object whose identity changes only when one of them does. */
export function useTables<Type extends RecordType>(
  ...types: Type[]
): Pick<RecordTables, Type> {
  return useRecordState(
    useShallow(
      ({ tables }) =>
        Object.fromEntries(types.map(type => [type, tables[type]])) as Pick<
          RecordTables,
          Type
        >,
    ),
  );
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): RecordMap[Type] | undefined {
  return useRecordState(state => state.tables[type].getById(id ?? null));
}
