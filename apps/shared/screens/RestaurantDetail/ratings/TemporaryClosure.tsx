import { AppText } from '../../../components';

/** The provider's own mark. It avoids the danger color, which means a health closure. */
export function TemporaryClosure({ sourceName }: { sourceName: string }) {
  return (
    <>
      <AppText variant="captionStrong">{`Temporarily closed, says ${sourceName}`}</AppText>
      <AppText variant="caption" color="secondary">
        Not a health department notice
      </AppText>
    </>
  );
}
