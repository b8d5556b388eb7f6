import type { TravelType } from '../model/money/moneyEntry';

export const TRAVEL_TYPE_LABELS: Record<TravelType, string> = {
  mileage: 'Mileage',
  vehicle: 'Vehicle',
  parking_tolls: 'Parking and tolls',
  trip: 'Trip',
};
