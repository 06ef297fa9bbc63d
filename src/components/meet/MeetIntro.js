import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ARTWORK } from '../../constants/artwork';
import { accents, radii } from '../../theme';
import {
  BottomBar,
  Column,
  ListRow,
  Picture,
  RowGroup,
  ScrollContent,
  Text,
  WriteButton,
} from '../ui';

const FEATURES = {
  likes: { icon: 'heart', color: accents.pink },
  privacy: { icon: 'lock-closed', color: accents.violet },
  safety: { icon: 'shield-checkmark', color: accents.green },
};

/** What a member without a Meet profile sees. */
export function MeetIntro() {
  const { t } = useTranslation('meet');
  const navigation = useNavigation();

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
        <WriteButton
          label={t('profile.create')}
          style={styles.button}
          onPress={() => navigation.navigate('MeetProfile')}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { height: 190, borderRadius: radii.sheet },
  button: { flex: 1 },
});
