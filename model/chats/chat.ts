// SKELETON
export interface Chat {
  id: string;
}
