import { Router } from 'express';
import * as controller from '../controllers/peopleController.js';
import { requireOwner } from '../middleware/ownership.js';

export const peopleRouter = Router();

peopleRouter.get('/members', controller.searchMembers);
peopleRouter.get('/members/:id', controller.getMember);
peopleRouter.put('/members/:id/friendship', controller.addFriend);
peopleRouter.delete('/members/:id/friendship', controller.removeFriend);
peopleRouter.put('/members/:id/follow', controller.followMember);
peopleRouter.delete('/members/:id/follow', controller.unfollowMember);
peopleRouter.put('/members/:id/block', controller.blockMember);
peopleRouter.get('/me/relationships', controller.listRelatedMembers);
peopleRouter.get('/me/suggestions', controller.listSuggestedMembers);
peopleRouter.get('/blocks', controller.listBlocks);
peopleRouter.delete('/blocks/:id', requireOwner('blocks', 'blockerId'), controller.deleteBlock);
