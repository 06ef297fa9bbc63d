import { useTranslation } from 'react-i18next';
import { Avatar, Column, Row, Text } from '../ui';

/** The member who sent a request, as the owner sees them. `member` is null after account deletion. */
export function RequesterRow({ member, subtitle, children }) {
  const { t } = useTranslation('business');
  const name = member?.displayName ?? t('requests.deletedMember');
  return (
    <Row gap={10}>
      <Avatar name={name} url={member?.avatar?.thumbUrl} />
      <Column fill>
        <Text variant="cardTitle">{name}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
