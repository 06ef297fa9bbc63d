import { useTranslation } from 'react-i18next';
import { EDITORS } from '../../components/editors';
import { ListRow, Notice, RowGroup, Screen, ScrollContent } from '../../components/ui';
import { accents } from '../../theme';

export function EditorsScreen({ navigation }) {
  const { t } = useTranslation('editors');
  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <RowGroup>
          {Object.entries(EDITORS).map(([resource, { icon, color }]) => (
            <ListRow
              key={resource}
              icon={icon}
              color={color}
              title={t(`${resource}.title`)}
              subtitle={t(`${resource}.description`)}
              onPress={() => navigation.navigate('EditorList', { resource })}
            />
          ))}
          <ListRow
            icon="location"
            color={accents.coral}
            title={t('listings.title')}
            subtitle={t('listings.description')}
            onPress={() => navigation.navigate('ListingEditors')}
          />
        </RowGroup>
        <Notice text={t('notice')} />
      </ScrollContent>
    </Screen>
  );
}
