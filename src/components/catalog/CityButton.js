import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { changeArea, useArea } from '../../hooks/catalog/useArea';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../../theme';
import { getAreaName } from '../../utils/listingText';
import { Icon, Row, Text, Touchable } from '../ui';

// Leaves room for a header's title beside a long name.
const MAX_WIDTH_SHARE = 0.4;

/** Shows the chosen area and opens the city picker. It is a pill in a header, or else a link. */
export function CityButton({ isInHeader = true }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = getAreaName(useArea());
  const maxWidth = useWindowDimensions().width * MAX_WIDTH_SHARE;
  const color = isInHeader ? 'onHeader' : 'primary';

  return (
    <Touchable
      aria-label={t('catalog:changeCity', { name })}
      style={[styles.touchArea, { maxWidth }]}
      onPress={changeArea}
    >
      <Row gap={5} style={[styles.content, isInHeader && styles.pill]}>
        {isInHeader && <Icon name="location" size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={15} color={color} />
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  content: { minHeight: 36, paddingHorizontal: 12 },
  pill: { marginRight: 4, borderRadius: radii.pill, backgroundColor: colors.headerControl },
  name: { flexShrink: 1 },
}));
