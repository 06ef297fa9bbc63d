import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the button role that dims while pressed or disabled. */
export function Touchable({ style, disabled, isDimmed = disabled, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  dimmed: { opacity: 0.45 },
});
