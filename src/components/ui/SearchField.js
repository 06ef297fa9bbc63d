import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../constants/limits';
import { createThemedStyles, radii, typography, useColors } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ placeholder, value, onChangeText, trailing, style, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={20} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 10,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
