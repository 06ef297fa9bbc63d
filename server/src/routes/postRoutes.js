import * as controller from '../controllers/postController.js';
import { requireOwner } from '../middleware/ownership.js';

export function addPostRoutes(router) {
  router.get('/posts', controller.listFeedPosts);
  router.post('/posts', controller.createPost);
  router.get('/posts/:id', controller.getPost);
  router.delete('/posts/:id', requireOwner('posts'), controller.deletePost);
  router.put('/posts/:id/like', controller.likePost);
  router.delete('/posts/:id/like', controller.unlikePost);
  router.get('/posts/:id/comments', controller.listComments);
  router.post('/posts/:id/comments', controller.createComment);
  router.delete('/comments/:id', controller.deleteComment);
  router.get('/members/:id/posts', controller.listMemberPosts);
}
