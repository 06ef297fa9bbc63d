import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pickPhotos } from '../../modals/PhotoSourceModal';
import { radii } from '../../theme';
import { UploadOverlay } from '../media/UploadOverlay';
import { Avatar, Button, Column, Row } from '../ui';

export function AvatarField({ control, displayName, uploads }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'avatar' });
  const photo = field.value;

  async function choosePhoto() {
    const [chosenPhoto] = await pickPhotos();
    if (chosenPhoto) {
      field.onChange(chosenPhoto);
    }
  }

  return (
    <Column align="center" gap={4}>
      <View style={styles.frame}>
        <Avatar name={displayName} url={photo?.uri} size={104} />
        {photo && <UploadOverlay file={photo} uploads={uploads} />}
      </View>
      <Row gap={24}>
        <Button
          variant="link"
          label={t(photo ? 'media:changePhoto' : 'media:addPhoto')}
          onPress={choosePhoto}
        />
        {photo && (
          <Button variant="link" label={t('remove')} onPress={() => field.onChange(null)} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.pill },
});
