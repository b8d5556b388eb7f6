// SKELETON
export interface AddressBook {}
