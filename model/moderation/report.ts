// SKELETON
export interface ReportTarget {
  kind: 'message' | 'gearPost' | 'gearReply' | 'profile';
  id: string;
}
