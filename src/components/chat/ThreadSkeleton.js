import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Skeleton } from '../ui';

const BUBBLE_WIDTHS = ['55%', '70%', '75%', '45%', '60%'];

export function ThreadSkeleton() {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('loading')}
      fill
      gap={8}
      style={styles.thread}
    >
      {BUBBLE_WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={44}
          radius={18}
          style={index % 2 === 1 && styles.ownBubble}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  thread: { justifyContent: 'flex-end', padding: 16, paddingBottom: 40 },
  ownBubble: { alignSelf: 'flex-end' },
});
