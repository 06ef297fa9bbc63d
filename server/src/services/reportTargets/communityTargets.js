import { compact } from 'lodash-es';
import { translateText } from '../../i18n.js';
import { findComment } from '../../models/commentModel.js';
import { findConversation } from '../../models/conversationModel.js';
import { findVisiblePhoto } from '../../models/galleryModel.js';
import { findProfile } from '../../models/meetModel.js';
import { findVisibleMember } from '../../models/memberModel.js';
import { findMessage } from '../../models/messageModel.js';
import { findVisiblePost, listPostMediaIds } from '../../models/postModel.js';
import { lockUser, updateUser } from '../../models/userModel.js';
import { emitResourceChange } from '../../realtime/emitter.js';
import { deletePhoto } from '../galleryService.js';
import { releaseMedia } from '../mediaService.js';
import { deleteProfile } from '../meetProfileService.js';
import { deleteMessage } from '../messageService.js';
import { deleteComment, deletePost } from '../postService.js';

export const communityTargets = {
  post: {
    async load(connection, postId, reporterId) {
      const post = await findVisiblePost(connection, postId, reporterId);
      return (
        post && {
          authorId: post.userId,
          snapshot: { text: post.text, mediaIds: listPostMediaIds(post) },
        }
      );
    },
    remove: deletePost,
  },
  comment: {
    async load(connection, commentId, reporterId) {
      const comment = await findComment(connection, commentId, reporterId);
      const post = comment && (await findVisiblePost(connection, comment.postId, reporterId));
      return post && { authorId: comment.userId, snapshot: { text: comment.text } };
    },
    async remove(transaction, commentId) {
      const comment = await findComment(transaction, commentId);
      if (comment) {
        await deleteComment(transaction, comment);
      }
    },
  },
  galleryPhoto: {
    async load(connection, photoId, reporterId) {
      const photo = await findVisiblePhoto(connection, photoId, reporterId);
      return (
        photo && {
          authorId: photo.userId,
          snapshot: { text: photo.caption, mediaIds: [photo.mediaId] },
        }
      );
    },
    remove: deletePhoto,
  },
  member: {
    async load(connection, memberId, reporterId) {
      const member = await findVisibleMember(connection, reporterId, memberId);
      return (
        member && {
          authorId: memberId,
          snapshot: { title: member.authorName, mediaIds: compact([member.authorAvatarId]) },
        }
      );
    },
    /** A profile's content is its photo and its name. The account itself stays. */
    async remove(transaction, memberId) {
      const user = await lockUser(transaction, memberId);
      if (user) {
        await updateUser(transaction, memberId, {
          avatarId: null,
          displayName: translateText(user.language, 'defaultMemberName'),
        });
        await releaseMedia(transaction, [user.avatarId]);
        emitResourceChange(transaction, [memberId], 'account');
      }
    },
  },
  meetProfile: {
    /** The id is random, so only a member who was shown the profile can name it. */
    async load(connection, profileId) {
      const profile = await findProfile(connection, { id: profileId });
      return (
        profile && {
          authorId: profile.userId,
          snapshot: {
            title: `${profile.displayName}, ${profile.age}`,
            mediaIds: [profile.photoId],
          },
        }
      );
    },
    async remove(transaction, profileId) {
      const profile = await findProfile(transaction, { id: profileId });
      if (profile) {
        await deleteProfile(transaction, profile.userId);
      }
    },
  },
  message: {
    async load(connection, messageId, reporterId) {
      const message = await findMessage(connection, { id: messageId });
      const conversation =
        message &&
        (await findConversation(connection, {
          conversationId: message.conversationId,
          userId: reporterId,
        }));
      return conversation && { authorId: message.senderId, snapshot: { text: message.text } };
    },
    remove: deleteMessage,
  },
};
