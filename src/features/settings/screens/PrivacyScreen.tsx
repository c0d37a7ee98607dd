import {Card, Screen, ScrollBody, Text} from '@shared/components';
import {useSettingsText} from '../locales';

const topics = ['tracking', 'storage', 'sharing', 'device', 'leaving'] as const;

export function PrivacyScreen() {
  const t = useSettingsText();
  return (
    <Screen title={t('privacy.title')}>
      <ScrollBody>
        {topics.map(topic => (
          <Card key={topic}>
            <Text variant="cardTitle">{t(`privacy.${topic}.title`)}</Text>
            <Text color="secondary">{t(`privacy.${topic}.text`)}</Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
