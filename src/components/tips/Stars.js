import { useTranslation } from 'react-i18next';
import { Icon, IconButton, Row } from '../ui';

const RATINGS = [1, 2, 3, 4, 5];

/** Shows a rating. With `onChange` it is an input, and pressing the chosen star clears it. */
export function Stars({ value, onChange }) {
  const { t } = useTranslation('tips');
  const getIconName = (rating) => (rating <= value ? 'star' : 'star-outline');

  if (!onChange) {
    return (
      <Row gap={1} role="img" aria-label={t('stars', { count: value })}>
        {RATINGS.map((rating) => (
          <Icon key={rating} name={getIconName(rating)} size={13} color="rating" />
        ))}
      </Row>
    );
  }
  return (
    <Row justify="center">
      {RATINGS.map((rating) => (
        <IconButton
          key={rating}
          icon={getIconName(rating)}
          size={34}
          color="rating"
          label={t('stars', { count: rating })}
          accessibilityState={{ selected: rating === value }}
          onPress={() => onChange(rating === value ? null : rating)}
        />
      ))}
    </Row>
  );
}
