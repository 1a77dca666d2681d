import { AppText, Card, ScrollContainer } from '../../components';

const PRIVACY_TOPICS = {
  'No tracking':
    'Placard has no ads and no analytics, and sells nothing about you. You can look up any restaurant without an account.',
  'Searches and location':
    'While this device’s copy of the records is current, searches are answered here and neither your words nor your location leave it. Until then they go to our server, which does not store or log them. Recent searches stay on this device. Your location is read only for Near me, is rounded to about 30 feet, and is never stored.',
  'Your account':
    'We keep your email address, a hash of your password or your Apple sign-in identifier, your favorites and your alert setting. To limit guessing and abuse, we keep a hash of your network address for up to 60 days.',
  Feedback:
    'We keep your message, the app version, the restaurant it is about and the reply address, if you give one. If you are signed in, it is linked to your account.',
  'Other companies':
    'The map on a restaurant’s page is loaded from Google, and a ratings provider’s logo and stars may be loaded from that provider. They see your network address, under their own privacy terms. So does Apple if you sign in with it.',
  'Deleting your data':
    'Delete account, in Profile, removes your account and favorites at once, and takes your account and reply address off your feedback.',
};

export function PrivacyScreen() {
  return (
    <ScrollContainer>
      {Object.entries(PRIVACY_TOPICS).map(([title, text]) => (
        <Card key={title} variant="grouped">
          <AppText role="heading" aria-level={2} variant="rowTitle">
            {title}
          </AppText>
          <AppText>{text}</AppText>
        </Card>
      ))}
    </ScrollContainer>
  );
}
