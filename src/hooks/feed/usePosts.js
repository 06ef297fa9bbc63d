import { useMutation, useQuery } from '@tanstack/react-query';
import * as postsApi from '../../api/posts';
import { findListedItem } from '../../services/listCache';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { useOptimisticMutation } from '../useOptimisticMutation';
import { usePagedQuery } from '../usePagedQuery';

const meta = { invalidates: ['posts', 'comments'] };

export function useFeed() {
  return usePagedQuery({
    queryKey: ['posts', 'feed'],
    fetchPage: postsApi.listFeedPosts,
    ...OFFLINE_QUERY,
  });
}

export function useMemberPosts(memberId) {
  return usePagedQuery({
    queryKey: ['posts', 'member'],
    fetchPage: postsApi.listMemberPosts,
    params: { memberId },
    ...OFFLINE_QUERY,
  });
}

export function usePost(postId) {
  return useQuery({
    queryKey: ['posts', 'detail', postId],
    queryFn: () => postsApi.getPost(postId),
    initialData: () => findListedItem('posts', postId),
  });
}

export function useCreatePost(onSuccess) {
  return useMutation({ mutationFn: postsApi.createPost, onSuccess, meta });
}

export function useDeletePost(onSuccess) {
  return useMutation({ mutationFn: postsApi.deletePost, onSuccess, meta });
}

function applyLike(post, { postId, isLiked }) {
  if (post.id !== postId || post.isLiked === isLiked) {
    return post;
  }
  return { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
}

/** `data` is one post or the pages of a list. */
function applyLikeToQuery(data, like) {
  if (!data.pages) {
    return applyLike(data, like);
  }
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((post) => applyLike(post, like)),
  }));
  return { ...data, pages };
}

export function useSetPostLike() {
  return useOptimisticMutation({
    queryKey: ['posts'],
    mutationFn: ({ postId, isLiked }) =>
      isLiked ? postsApi.likePost(postId) : postsApi.unlikePost(postId),
    updateData: applyLikeToQuery,
  });
}

export function useComments(postId) {
  return usePagedQuery({
    queryKey: ['comments'],
    fetchPage: postsApi.listComments,
    params: { postId },
  });
}

export function useCreateComment() {
  return useMutation({ mutationFn: postsApi.createComment, meta });
}

export function useDeleteComment() {
  return useMutation({ mutationFn: postsApi.deleteComment, meta });
}
