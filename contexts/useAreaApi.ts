import { useMemo } from 'react';
import { createAreaApi, type AreaApi } from '../services/api/areaApi';
import { useAccount } from './AccountContext';

export function useAreaApi(): AreaApi {
  const { api } = useAccount();
  return useMemo(() => createAreaApi(api), [api]);
}
