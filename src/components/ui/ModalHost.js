import { useEffect } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { dismissModals, useModalStore } from '../../stores/modalStore';

/** Renders the modals of `openModal` above `children`, which screen readers then skip. */
export function ModalHost({ children }) {
  const modals = useModalStore((state) => state.modals);

  // A modal would cover the screen that a deep link opens.
  useEffect(() => {
    const subscription = Linking.addEventListener('url', dismissModals);
    return () => subscription.remove();
  }, []);

  return (
    <View style={styles.fill}>
      <View aria-hidden={modals.length > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {modals.map(({ id, Component, props, onClose }) => (
        <Component key={id} {...props} onClose={onClose} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
