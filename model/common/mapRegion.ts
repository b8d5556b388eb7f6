import type { Coordinates } from './coordinates';

/** The circle that a map fits into its frame. */
export interface MapRegion {
  center: Coordinates;
  radiusKm: number;
}

export interface MapPin {
  id: string;
  label: string;
  position: Coordinates;
}

const CONTIGUOUS_US_REGION: MapRegion = {
  center: { lat: 39, lng: -96 },
  radiusKm: 1_500,
};

export function getStreetRegion(center: Coordinates): MapRegion {
  return { center, radiusKm: 0.6 };
}

/** Returns where the map for dropping a pin opens: at `pin`, else around `home`, else over the US. */
export function getPinPickerRegion(
  pin: Coordinates | null,
  home: Coordinates | null,
): MapRegion {
  if (pin) {
    return getStreetRegion(pin);
  }
  return home ? { center: home, radiusKm: 8 } : CONTIGUOUS_US_REGION;
}
