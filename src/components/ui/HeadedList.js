import { StyleSheet, View } from 'react-native';
import { InlineQueryView } from './InlineQueryView';
import { PagedList } from './PagedList';

/** A PagedList whose `header` stays on screen while its rows load or fail. */
export function HeadedList({ query, skeleton, empty, ...props }) {
  const hasValidRows = query.data !== undefined && !(query.isPlaceholderData && query.isPaused);
  return (
    <PagedList
      query={{ ...query, data: hasValidRows ? query.data : [], isPlaceholderData: false }}
      empty={
        <View style={styles.state}>
          <InlineQueryView query={query} skeleton={skeleton}>
            {() => empty}
          </InlineQueryView>
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  state: { padding: 6 },
});
