import { useCallback, useState } from 'react';
import { PagedList, SkeletonList } from '../ui';
import { PostCard } from './PostCard';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

/** A PagedList of posts, in which only the first video on screen plays. */
export function PostList(listProps) {
  const [activePostId, setActivePostId] = useState(null);
  const activateVisibleVideo = useCallback(({ viewableItems }) => {
    setActivePostId(viewableItems.find(({ item }) => item?.media[0]?.type === 'video')?.item.id);
  }, []);

  return (
    <PagedList
      skeleton={<SkeletonList shape="photo" count={3} />}
      extraData={activePostId}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={activateVisibleVideo}
      renderItem={(post) => (
        <PostCard
          post={post}
          isActive={post.id === activePostId}
          onActivate={() => setActivePostId(post.id)}
        />
      )}
      {...listProps}
    />
  );
}
