import { AppText } from '../../../components';
import { useTranslate } from '../../../contexts';

/** The provider's own mark. It avoids the danger color, which means a health closure. */
export function TemporaryClosure({ sourceName }: { sourceName: string }) {
  const t = useTranslate();
  return (
    <>
      <AppText variant="captionStrong">
        {t('detail.ratings.temporarilyClosed', { source: sourceName })}
      </AppText>
      <AppText variant="caption" color="secondary">
        {t('detail.ratings.notOfficial')}
      </AppText>
    </>
  );
}
