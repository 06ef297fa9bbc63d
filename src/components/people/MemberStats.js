import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../utils/format';
import { Row, Text, Touchable } from '../ui';

const COUNT_PROPERTIES = { friends: 'friendCount', followers: 'followerCount', tips: 'tipCount' };

/** The counts of `profile`, which is undefined while it loads. `onSelect` receives a count's name. */
export function MemberStats({ profile, onSelect }) {
  const { t } = useTranslation('people');

  function renderCount([name, property]) {
    const content = (
      <>
        <Text variant="section">{profile ? formatNumber(profile[property]) : '–'}</Text>
        <Text variant="caption" color="textMuted" align="center">
          {t(`stats.${name}`)}
        </Text>
      </>
    );
    return onSelect ? (
      <Touchable key={name} style={styles.count} onPress={() => onSelect(name)}>
        {content}
      </Touchable>
    ) : (
      <View key={name} accessible style={styles.count}>
        {content}
      </View>
    );
  }

  return <Row gap={0}>{Object.entries(COUNT_PROPERTIES).map(renderCount)}</Row>;
}

const styles = StyleSheet.create({
  count: { flex: 1, alignItems: 'center', paddingVertical: 12 },
});
