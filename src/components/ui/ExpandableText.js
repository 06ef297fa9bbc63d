import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Column } from './Column';
import { Text } from './Text';

const MAX_UNCOLLAPSED_LENGTH = 200;

export function ExpandableText({ text }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > MAX_UNCOLLAPSED_LENGTH;

  if (!text) {
    return null;
  }
  return (
    <Column>
      <Text selectable numberOfLines={isCollapsed ? 3 : undefined}>
        {text}
      </Text>
      {isCollapsed && (
        <Button
          variant="link"
          label={t('readMore')}
          style={{ alignSelf: 'flex-start', marginBottom: -10 }}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
