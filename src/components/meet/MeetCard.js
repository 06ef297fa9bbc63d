import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, getTint, radii, shadows, useColors } from '../../theme';
import { joinDetails } from '../../utils/format';
import { getCityName } from '../../utils/listingText';
import { Icon, Picture, Row, Text } from '../ui';

/** Fills its parent with a Meet profile. */
export function MeetCard({ card }) {
  const { t } = useTranslation('meet');
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={styles.card}>
      <Picture source={card.photo.url} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[colors.transparent, colors.scrimStrong]}
        locations={[0, 0.5]}
        style={styles.details}
      >
        <Text
          variant="title"
          color="white"
          maxFontSizeMultiplier={1.3}
        >{`${card.displayName}, ${card.age}`}</Text>
        <Row gap={4}>
          <Icon name="location" size={15} color="white" />
          <Text color="white" style={styles.summary}>
            {joinDetails(getCityName(card.city), t(`purposes.${card.purpose}.summary`))}
          </Text>
        </Row>
        <Row wrap gap={6} style={styles.interests}>
          {card.interests.map((interest) => (
            <View key={interest} style={styles.interest}>
              <Text variant="small" color="white">
                {t(`interests.${interest}`)}
              </Text>
            </View>
          ))}
        </Row>
      </LinearGradient>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.scrimStrong,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
  details: { gap: 2, padding: 18, paddingTop: 80 },
  summary: { flex: 1 },
  interests: { paddingTop: 8 },
  interest: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: getTint(colors.white),
  },
}));
