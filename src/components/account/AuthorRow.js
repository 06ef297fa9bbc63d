import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Avatar, Column, IconButton, Row, Text, Touchable } from '../ui';

/**
 * The top row of a member's content, with its overflow menu. The author opens their profile,
 * unless `isSuspended`, since a suspended member has none.
 */
export function AuthorRow({
  author,
  subtitle,
  isOverImage = false,
  isSuspended = false,
  onOpenMenu,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={10}>
      <Touchable
        disabled={isSuspended}
        isDimmed={false}
        style={styles.author}
        onPress={() => navigation.navigate('Member', { memberId: author.id })}
      >
        <Avatar name={author.displayName} url={author.avatar?.thumbUrl} />
        <Column fill>
          <Text variant="bodyStrong" color={isOverImage ? 'white' : 'text'} numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="caption" color={isOverImage ? 'white' : 'textMuted'}>
            {subtitle}
          </Text>
        </Column>
      </Touchable>
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('moreOptions')}
          style={styles.menu}
          onPress={onOpenMenu}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  author: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  menu: { marginRight: -8 },
});
