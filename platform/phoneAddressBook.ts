// SKELETON
import type { AddressBook } from '../services/device/AddressBook';

export const phoneAddressBook = {} as AddressBook;
