import { StyleSheet, View } from 'react-native';
import { avatarColors } from '../../theme';
import { Picture } from './Picture';
import { Text } from './Text';

function getInitials(name) {
  const words = name.split(' ').filter(Boolean).slice(0, 2);
  return words.map((word) => [...word][0].toUpperCase()).join('');
}

function getBackgroundColor(name) {
  const hash = [...name].reduce(
    (value, character) => (value * 31 + character.codePointAt(0)) % 997,
    0,
  );
  return avatarColors[hash % avatarColors.length];
}

/** Shows the photo at `url`, or the initials of `name`. */
export function Avatar({ name, url, size = 40 }) {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  if (url) {
    return <Picture source={url} style={shape} />;
  }
  return (
    <View
      aria-hidden
      style={[styles.initials, shape, { backgroundColor: getBackgroundColor(name) }]}
    >
      <Text
        variant="cardTitle"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  initials: { alignItems: 'center', justifyContent: 'center' },
});
