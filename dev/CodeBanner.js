import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { requestCode } from '../src/api/account';
import { queryClient } from '../src/services/queryClient';
import { fetchSentMessages } from './sentMessages';

const DISPLAY_MS = 60_000;

/** Shows the sign-in code that this device has just requested. */
export function CodeBanner() {
  const [message, setMessage] = useState(null);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(async ({ mutation, action }) => {
        if (action?.type !== 'success') {
          return;
        }
        if (mutation.options.mutationFn === requestCode) {
          const { items } = await fetchSentMessages(0);
          setMessage(items.findLast(({ to }) => to === action.data.contact));
        } else if (mutation.state.variables?.code) {
          setMessage(null);
        }
      }),
    [],
  );

  useEffect(() => {
    const timer = setTimeout(() => setMessage(null), DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    message && (
      <Text testID="dev-code-banner" style={styles.banner}>
        Development code for {message.to}: {message.body.match(/\d{6}/)[0]}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 56,
    left: 72,
    right: 16,
    padding: 10,
    overflow: 'hidden',
    borderRadius: 12,
    backgroundColor: '#FFF3DC',
    color: '#5C3C00',
    fontWeight: '600',
    pointerEvents: 'none',
  },
});
