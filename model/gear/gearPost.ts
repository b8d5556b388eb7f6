// SKELETON
export interface GearPost {
  id: string;
}
