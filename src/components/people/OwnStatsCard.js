import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useMemberProfile } from '../../hooks/people/usePeople';
import { Card } from '../ui';
import { MemberStats } from './MemberStats';

/** How far the card reaches into the header above it. */
export const STATS_CARD_OVERLAP = 34;

export function OwnStatsCard({ member }) {
  const navigation = useNavigation();
  const { data: profile, refetch } = useMemberProfile(member.id);

  // The tab stays mounted, and the member can write a tip elsewhere.
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);

  function openList(name) {
    if (name === 'tips') {
      navigation.navigate('Member', { memberId: member.id, segment: 'tips' });
    } else {
      navigation.navigate('Friends', { segment: name });
    }
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <MemberStats profile={profile} onSelect={openList} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginTop: -STATS_CARD_OVERLAP },
});
