import type { Musician } from '../../model/network/musician';
import type { ApiClient } from './ApiClient';

export async function searchMusicians(
  api: ApiClient,
  query: string,
): Promise<Musician[]> {
  const { musicians } = await api.sendRequest<{ musicians: Musician[] }>({
    url: '/musicians',
    params: { query },
  });
  return musicians;
}
