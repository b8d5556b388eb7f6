import type { SharedAvailability } from '../../model/calendar/availability';
import type { IsoDate } from '../../model/common/isoDate';
import type { ApiClient } from './ApiClient';

interface AvailabilityResponse {
  days: SharedAvailability[];
}

export async function fetchConnectionAvailability(
  api: ApiClient,
  date: IsoDate,
): Promise<SharedAvailability[]> {
  const { days } = await api.sendRequest<AvailabilityResponse>({
    url: '/availability',
    params: { date },
  });
  return days;
}

export async function fetchMonthAvailability(
  api: ApiClient,
  userId: string,
  month: string,
): Promise<SharedAvailability[]> {
  const { days } = await api.sendRequest<AvailabilityResponse>({
    url: `/availability/${encodeURIComponent(userId)}`,
    params: { month },
  });
  return days;
}
