import { useMemo } from 'react';
import { createGearApi, type GearApi } from '../../services/api/gearApi';
import { useAccount } from '../AccountContext';

export function useGearApi(): GearApi {
  const { api } = useAccount();
  return useMemo(() => createGearApi(api), [api]);
}
