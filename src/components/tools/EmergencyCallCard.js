import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EMERGENCY_PHONE } from '../../constants/emergency';
import { callPhone } from '../../services/externalApps';
import { createThemedStyles, radii } from '../../theme';
import { Card, Column, Icon, Row, Text } from '../ui';

export function EmergencyCallCard() {
  const { t } = useTranslation('tools');
  const styles = useStyles();
  return (
    <Card style={styles.card} onPress={() => callPhone(EMERGENCY_PHONE)}>
      <Row gap={14}>
        <Column fill gap={4}>
          <Text variant="title" color="white">
            {t('emergency.call', { phone: EMERGENCY_PHONE })}
          </Text>
          <Text variant="label" color="white">
            {t('emergency.services')}
          </Text>
        </Column>
        <View style={styles.circle}>
          <Icon name="call" size={28} color="badge" />
        </View>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 18, backgroundColor: colors.badge },
  circle: { padding: 16, borderRadius: radii.pill, backgroundColor: colors.white },
}));
