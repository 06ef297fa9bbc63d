import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMeetCards, useSwipe } from '../../hooks/meet/useMeet';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createThemedStyles, shadows } from '../../theme';
import { Button, Column, EmptyState, IconButton, QueryView, Row, ScrollContent } from '../ui';
import { DeckSkeleton } from './DeckSkeleton';
import { MeetCard } from './MeetCard';
import { SwipeCard } from './SwipeCard';

function EmptyDeck({ onRefresh }) {
  const { t } = useTranslation('meet');
  const navigation = useNavigation();
  return (
    <ScrollContent onRefresh={onRefresh}>
      <EmptyState title={t('emptyDeck.title')} message={t('emptyDeck.message')}>
        <Button label={t('emptyDeck.action')} onPress={() => navigation.navigate('MeetProfile')} />
      </EmptyState>
    </ScrollContent>
  );
}

function CardStack({ cards: [topCard, nextCard], onSwipe }) {
  const { t } = useTranslation('meet');
  const styles = useStyles();
  const topCardRef = useRef(null);
  const isOffline = useIsOffline();

  return (
    <Column fill gap={20} style={[styles.deck, { paddingBottom: useBottomInset() + 20 }]}>
      <Column fill>
        {nextCard && (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <MeetCard card={nextCard} />
          </View>
        )}
        <SwipeCard
          key={topCard.id}
          ref={topCardRef}
          card={topCard}
          disabled={isOffline}
          onSwipe={(isLike) => onSwipe({ profileId: topCard.id, isLike })}
        />
      </Column>
      <Row justify="center" gap={28}>
        <IconButton
          variant="surface"
          icon="close"
          size={32}
          color="textMuted"
          label={t('skip')}
          disabled={isOffline}
          style={styles.button}
          onPress={() => topCardRef.current.dismissCard(false)}
        />
        <IconButton
          icon="heart"
          size={32}
          color="white"
          label={t('like')}
          disabled={isOffline}
          style={[styles.button, styles.likeButton]}
          onPress={() => topCardRef.current.dismissCard(true)}
        />
      </Row>
    </Column>
  );
}

export function MeetDeck() {
  const navigation = useNavigation();
  const query = useMeetCards();
  const swipe = useSwipe((conversationId) => navigation.navigate('NewMatch', { conversationId }));

  return (
    <QueryView query={query} skeleton={<DeckSkeleton />}>
      {(cards) =>
        cards.length > 0 ? (
          <CardStack cards={cards} onSwipe={swipe.mutate} />
        ) : (
          <EmptyDeck onRefresh={query.refetch} />
        )
      }
    </QueryView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  deck: { overflow: 'hidden', padding: 16 },
  button: { width: 68, height: 68, boxShadow: shadows.card },
  likeButton: { backgroundColor: colors.favorite },
}));
