import type { Area } from '../../model/account/user';
import {
  roundHomeCoordinate,
  type Coordinates,
} from '../../model/common/coordinates';
import type { ApiClient } from './ApiClient';

export interface AreaApi {
  searchAreas(query: string): Promise<Area[]>;
  findNearestArea(position: Coordinates): Promise<Area | null>;
}

export function createAreaApi(api: ApiClient): AreaApi {
  return {
    async searchAreas(query) {
      const { areas } = await api.sendRequest<{ areas: Area[] }>({
        url: '/areas',
        params: { query },
      });
      return areas;
    },
    async findNearestArea({ lat, lng }) {
      const { area } = await api.sendRequest<{ area: Area | null }>({
        method: 'post',
        url: '/areas/nearest',
        data: { lat: roundHomeCoordinate(lat), lng: roundHomeCoordinate(lng) },
      });
      return area;
    },
  };
}
