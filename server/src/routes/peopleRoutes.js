import * as controller from '../controllers/peopleController.js';
import { requireOwner } from '../middleware/ownership.js';

export function addPeopleRoutes(router) {
  router.get('/members', controller.searchMembers);
  router.get('/members/:id', controller.getMember);
  router.put('/members/:id/friendship', controller.addFriend);
  router.delete('/members/:id/friendship', controller.removeFriend);
  router.put('/members/:id/follow', controller.followMember);
  router.delete('/members/:id/follow', controller.unfollowMember);
  router.put('/members/:id/block', controller.blockMember);
  router.get('/me/relationships', controller.listRelatedMembers);
  router.get('/me/suggestions', controller.listSuggestedMembers);
  router.get('/blocks', controller.listBlocks);
  router.delete('/blocks/:id', requireOwner('blocks', 'blockerId'), controller.deleteBlock);
}
