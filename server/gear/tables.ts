export interface GearPostRow {
  id: string;
  authorId: string;
  item: string;
  neededBy: string;
  lat: number;
  lng: number;
  areaName: string;
  isResolved: boolean;
  notifiedCount: number;
}

export interface GearTables {
  gearPosts: GearPostRow;
  gearReplies: {
    id: string;
    postId: string;
    authorId: string;
    text: string;
    createdAt: string;
  };
}
