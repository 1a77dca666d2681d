import { AppText, Card, ScrollContainer } from '../../components';
import { useTranslate } from '../../contexts';

const PRIVACY_TOPICS = [
  'tracking',
  'searches',
  'account',
  'feedback',
  'thirdParties',
  'deletion',
] as const;

export function PrivacyScreen() {
  const t = useTranslate();
  return (
    <ScrollContainer>
      {PRIVACY_TOPICS.map(topic => (
        <Card key={topic} variant="grouped">
          <AppText role="heading" aria-level={2} variant="rowTitle">
            {t(`about.privacy.${topic}.title`)}
          </AppText>
          <AppText>{t(`about.privacy.${topic}.text`)}</AppText>
        </Card>
      ))}
    </ScrollContainer>
  );
}
