import type {
  GearPost,
  GearPostFields,
  NewGearReply,
} from '../../model/gear/gearPost';
import type { ApiClient } from './ApiClient';

export interface GearApi {
  listPosts(): Promise<GearPost[]>;
  createPost(
    id: string,
    fields: GearPostFields,
  ): Promise<{ notifiedCount: number }>;
  addReply(reply: NewGearReply): Promise<void>;
  resolvePost(postId: string): Promise<void>;
  deletePost(postId: string): Promise<void>;
}

export function createGearApi(api: ApiClient): GearApi {
  return {
    async listPosts() {
      const { posts } = await api.sendRequest<{ posts: GearPost[] }>({
        url: '/gear-posts',
      });
      return posts;
    },
    createPost: (id, fields) =>
      api.sendRequest({
        method: 'post',
        url: '/gear-posts',
        data: { id, ...fields },
      }),
    addReply: ({ postId, ...data }) =>
      api.sendRequest({
        method: 'post',
        url: `/gear-posts/${postId}/replies`,
        data,
      }),
    resolvePost: postId =>
      api.sendRequest({ method: 'post', url: `/gear-posts/${postId}/resolve` }),
    deletePost: postId =>
      api.sendRequest({ method: 'delete', url: `/gear-posts/${postId}` }),
  };
}
