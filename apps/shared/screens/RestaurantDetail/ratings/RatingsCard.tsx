import { countOf, displayName, isWebAddress, type Listing, type PlaceInfo } from '@placard/domain';
import { useQuery } from '@tanstack/react-query';
import { Image, StyleSheet, View } from 'react-native';
import { AppText, Card, MenuRow, Touchable } from '../../../components';
import { ICONS, SPACING } from '../../../constants';
import { useServices } from '../../../contexts';
import { useIsOffline, useOpenUrl, useStackNavigation } from '../../../hooks';
import { OpeningHours } from './OpeningHours';
import { Stars } from './Stars';

function SourceLink({ source }: Pick<PlaceInfo, 'source'>) {
  const openUrl = useOpenUrl();
  const { name, url, logoUrl } = source;
  const content = (
    <>
      {logoUrl !== null && (
        <Image source={{ uri: logoUrl }} resizeMode="contain" style={styles.logo} />
      )}
      <AppText variant="caption" color={url ? 'accent' : 'secondary'} style={styles.shrink}>
        From {name}
      </AppText>
    </>
  );
  if (!url) return <View style={styles.source}>{content}</View>;
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.source}>
      {content}
    </Touchable>
  );
}

function RatingSummary({ place }: { place: PlaceInfo }) {
  const { rating, reviewCount, priceLevel, source } = place;
  const summaryParts = [
    rating?.toFixed(1),
    reviewCount !== null && countOf(reviewCount, 'review'),
    priceLevel !== null && '$'.repeat(priceLevel),
  ];
  return (
    <View>
      <View style={styles.summary}>
        {rating !== null && <Stars rating={rating} imageUrl={source.starsUrl} />}
        <AppText style={styles.shrink}>{summaryParts.filter(Boolean).join(' · ')}</AppText>
      </View>
      <SourceLink source={source} />
    </View>
  );
}

interface RatingsCardProps {
  restaurant: Listing;
  placeId: string | null;
}

/** Renders no skeleton, so a failed request leaves the layout unchanged. */
export function RatingsCard({ restaurant, placeId }: RatingsCardProps) {
  const { device, queries } = useServices();
  const navigation = useStackNavigation();
  const openUrl = useOpenUrl();
  const isOffline = useIsOffline();
  const { data: place, isError } = useQuery(queries.getPlaceOptions(placeId));
  if (!place || isError || isOffline) return null;

  function openWebsite(url: string) {
    if (device.WebView) navigation.navigate('Website', { url, title: displayName(restaurant) });
    else openUrl(url);
  }

  const { hours, website } = place;
  return (
    <Card layout="rows">
      <RatingSummary place={place} />
      {hours && <OpeningHours hours={hours} restaurant={restaurant} />}
      {website !== null && isWebAddress(website) && (
        <MenuRow icon={ICONS.globe} label="Website" onPress={() => openWebsite(website)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: SPACING.lg,
    marginBottom: -SPACING.xs,
  },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 44 },
  logo: { width: 64, height: 26 },
  shrink: { flexShrink: 1 },
});
