import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ComposerScreen } from '../../components/chat/ComposerScreen';
import { TextComposer } from '../../components/chat/TextComposer';
import { CommentCard } from '../../components/feed/CommentCard';
import { PostCard } from '../../components/feed/PostCard';
import { Column, PagedList, QueryView, Section, SkeletonList, Text } from '../../components/ui';
import { LIMITS } from '../../constants/limits';
import { useComments, useCreateComment, usePost } from '../../hooks/feed/usePosts';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

const skeleton = <SkeletonList shape="photo" count={1} />;

function PostDiscussion({ post, onDeleted }) {
  const { t } = useTranslation('feed');
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const commentsQuery = useComments(post.id);
  const createComment = useCreateComment();
  useDiscardConfirmation(text.trim() !== '');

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
      <Section title={t('comments.title')}>
        {commentsQuery.data?.length === 0 && <Text color="textMuted">{t('comments.empty')}</Text>}
      </Section>
    </Column>
  );
  return (
    <>
      <PagedList
        query={commentsQuery}
        gap={8}
        skeleton={skeleton}
        header={header}
        renderItem={(comment) => <CommentCard comment={comment} postAuthorId={post.userId} />}
      />
      <TextComposer
        inputRef={inputRef}
        label={t('comments.placeholder')}
        limits={LIMITS.CommentInput.text}
        text={text}
        isBusy={createComment.isPending}
        onChangeText={setText}
        onSend={() =>
          createComment.mutate({ postId: post.id, text }, { onSuccess: handleCommentCreated })
        }
      />
    </>
  );
}

export function PostScreen({ navigation, route }) {
  const { t } = useTranslation('feed');
  return (
    <ComposerScreen title={t('post')}>
      <QueryView query={usePost(route.params.postId)} skeleton={skeleton}>
        {(post) => (
          <PostDiscussion key={post.id} post={post} onDeleted={() => navigation.goBack()} />
        )}
      </QueryView>
    </ComposerScreen>
  );
}
