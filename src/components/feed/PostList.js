import { useCallback, useState } from 'react';
import { PagedList, SkeletonList } from '../ui';
import { PostCard } from './PostCard';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

/** A list of posts, in which only the first video on screen plays. Pass `as={HeadedList}` with a header. */
export function PostList({ as: ListComponent = PagedList, query, ...listProps }) {
  // FlashList reports no change when a new post takes over an index that was already visible.
  const [visibleIndexes, setVisibleIndexes] = useState([]);
  const updateVisibleIndexes = useCallback(
    ({ viewableItems }) => setVisibleIndexes(viewableItems.map(({ index }) => index)),
    [],
  );
  const activeIndex = visibleIndexes.find(
    (index) => query.data?.[index]?.media[0]?.type === 'video',
  );

  return (
    <ListComponent
      query={query}
      skeleton={<SkeletonList shape="photo" count={3} />}
      extraData={activeIndex}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={updateVisibleIndexes}
      renderItem={(post, index) => (
        <PostCard
          post={post}
          isActive={index === activeIndex}
          onActivate={() => setVisibleIndexes([index])}
        />
      )}
      {...listProps}
    />
  );
}
