import { useTranslation } from 'react-i18next';
import { Card, Screen, ScrollContent, Text } from '../../components/ui';

/** Shows the terms or the privacy notice. */
export function LegalScreen({ route }) {
  const { t } = useTranslation('legal');
  const { title, sections } = t(route.params.topic, { returnObjects: true });

  return (
    <Screen title={title}>
      <ScrollContent>
        {Object.values(sections).map(({ heading, text }) => (
          <Card key={heading} style={{ gap: 6 }}>
            <Text role="heading" variant="cardTitle">
              {heading}
            </Text>
            <Text selectable color="textMuted">
              {text}
            </Text>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
