import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ARTWORK } from '../../constants/artwork';
import { accents, radii } from '../../theme';
import { BottomBar, Column, ListRow, Picture, RowGroup, ScrollContent, Text } from '../ui';

const FEATURES = {
  likes: { icon: 'heart', color: accents.pink },
  privacy: { icon: 'lock-closed', color: accents.violet },
  safety: { icon: 'shield-checkmark', color: accents.green },
};

/** What a guest or a member without a Meet profile sees. `action` is its button. */
export function MeetIntro({ action }) {
  const { t } = useTranslation('meet');

  return (
    <>
      <ScrollContent>
        <Picture source={ARTWORK.nevsehir} style={styles.artwork} />
        <Column gap={4}>
          <Text role="heading" variant="heading">
            {t('intro.title')}
          </Text>
          <Text color="textMuted">{t('intro.message')}</Text>
        </Column>
        <RowGroup>
          {Object.entries(FEATURES).map(([name, feature]) => (
            <ListRow
              key={name}
              {...feature}
              title={t(`intro.${name}.title`)}
              subtitle={t(`intro.${name}.message`)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      <BottomBar>
        <Column fill>{action}</Column>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { height: 190, borderRadius: radii.sheet },
});
