import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUIDE_TOOLS } from '../../constants/guide';
import { Card, Icon, Row, Text } from '../ui';

export function GuideTools() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row align="stretch">
      {GUIDE_TOOLS.map(({ route, icon, color, labelKey }) => (
        <Card
          key={route}
          isPadded={false}
          style={styles.tool}
          onPress={() => navigation.navigate(route)}
        >
          <Icon name={icon} color={color} />
          <Text variant="small" align="center" maxFontSizeMultiplier={1.3}>
            {t(labelKey)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tool: { flex: 1, alignItems: 'center', gap: 4, paddingHorizontal: 4, paddingVertical: 12 },
});
