import { type MapViewProps, useTranslate } from '@placard/shared';

export function createEmbeddedMap(key: string) {
  return function EmbeddedMap({ position, name }: MapViewProps) {
    const t = useTranslate();
    const q = `${position.lat.toFixed(5)},${position.lng.toFixed(5)}`;
    return (
      <iframe
        title={t('common.mapOf', { name })}
        src={`https://www.google.com/maps/embed/v1/place?${new URLSearchParams({ key, q }).toString()}`}
        // A key that is restricted by referrer needs the origin to be sent.
        referrerPolicy="strict-origin-when-cross-origin"
        loading="lazy"
        style={{ flex: 1, border: 0 }}
      />
    );
  };
}
