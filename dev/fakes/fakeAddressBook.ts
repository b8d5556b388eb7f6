// SKELETON
import type { AddressBook } from '../../services/device/AddressBook';

export interface FakeAddressBook extends AddressBook {}

export function createFakeAddressBook(): FakeAddressBook {
  return {};
}
