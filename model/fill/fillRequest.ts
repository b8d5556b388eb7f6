// SKELETON
export interface FillRequest {
  id: string;
}
