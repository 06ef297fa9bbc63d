import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Column, IconButton, Row, Text } from '../ui';

/** The top row of a member's content, with its overflow menu. */
export function AuthorRow({ author, subtitle, onOpenMenu }) {
  const { t } = useTranslation();
  return (
    <Row gap={10}>
      <Avatar name={author.displayName} url={author.avatar?.thumbUrl} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {author.displayName}
        </Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </Column>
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
  menu: { marginRight: -8 },
});
