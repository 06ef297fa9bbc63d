import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ComposerScreen } from '../../components/chat/ComposerScreen';
import { TextComposer } from '../../components/chat/TextComposer';
import { CommentCard } from '../../components/feed/CommentCard';
import { PostCard } from '../../components/feed/PostCard';
import { Column, HeadedList, QueryView, Section, SkeletonList, Text } from '../../components/ui';
import { LIMITS } from '../../constants/limits';
import { useComments, useCreateComment, usePost } from '../../hooks/feed/usePosts';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

function PostDiscussion({ post, onRefresh, onDeleted }) {
  const { t } = useTranslation('feed');
  const inputRef = useRef(null);
  const listRef = useRef(null);
  // Each version of the text has one key, so a double tap or a retry creates one comment.
  const [input, setInput] = useState({ text: '' });
  const setText = (text) => setInput({ text, clientKey: randomUUID() });
  const commentsQuery = useComments(post.id);
  const createComment = useCreateComment();
  useDiscardConfirmation(input.text.trim() !== '');

  // A tall post would leave the member's new comment below the screen.
  const isNewCommentListed =
    createComment.isSuccess && commentsQuery.data?.[0]?.id === createComment.data.id;
  useEffect(() => {
    if (isNewCommentListed) {
      listRef.current.scrollToIndex({ index: 0, viewPosition: 0.5, animated: true });
    }
  }, [isNewCommentListed]);

  function handleCommentCreated() {
    setText('');
    inputRef.current?.blur();
  }

  const header = (
    <Column gap={12}>
      <PostCard
        post={post}
        isActive
        onComment={() => inputRef.current.focus()}
        onDeleted={onDeleted}
      />
      <Section title={t('comments.title')} />
    </Column>
  );
  return (
    <>
      <HeadedList
        ref={listRef}
        query={{
          ...commentsQuery,
          refetch: () => Promise.all([onRefresh(), commentsQuery.refetch()]),
        }}
        gap={8}
        skeleton={<SkeletonList shape="text" count={1} isPadded={false} />}
        empty={<Text color="textMuted">{t('comments.empty')}</Text>}
        header={header}
        renderItem={(comment) => <CommentCard comment={comment} postAuthorId={post.userId} />}
      />
      <TextComposer
        inputRef={inputRef}
        label={t('comments.placeholder')}
        limits={LIMITS.CommentInput.text}
        text={input.text}
        isBusy={createComment.isPending}
        onChangeText={setText}
        onSend={() =>
          createComment.mutate({ postId: post.id, ...input }, { onSuccess: handleCommentCreated })
        }
      />
    </>
  );
}

export function PostScreen({ navigation, route }) {
  const { t } = useTranslation('feed');
  const query = usePost(route.params.postId);
  return (
    <ComposerScreen title={t('post')}>
      <QueryView query={query} skeleton={<SkeletonList shape="photo" count={1} />}>
        {(post) => (
          <PostDiscussion
            key={post.id}
            post={post}
            onRefresh={query.refetch}
            onDeleted={() => navigation.goBack()}
          />
        )}
      </QueryView>
    </ComposerScreen>
  );
}
