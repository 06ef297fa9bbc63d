import { Router } from 'express';
import * as controller from '../controllers/postController.js';
import { requireOwner } from '../middleware/ownership.js';

export const postRouter = Router();

postRouter.get('/posts', controller.listFeedPosts);
postRouter.post('/posts', controller.createPost);
postRouter.get('/posts/:id', controller.getPost);
postRouter.delete('/posts/:id', requireOwner('posts'), controller.deletePost);
postRouter.put('/posts/:id/like', controller.likePost);
postRouter.delete('/posts/:id/like', controller.unlikePost);
postRouter.get('/posts/:id/comments', controller.listComments);
postRouter.post('/posts/:id/comments', controller.createComment);
postRouter.delete('/comments/:id', controller.deleteComment);
postRouter.get('/members/:id/posts', controller.listMemberPosts);
