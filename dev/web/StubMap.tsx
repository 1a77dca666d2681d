import type { MapViewProps } from '@placard/shared';

/** A street grid with a marker. It replaces Google's map when no key is set. */
export function StubMap({ position, name }: MapViewProps) {
  return (
    <svg role="img" aria-label={`Map of ${name} at ${position.lat}, ${position.lng}`} height="100%">
      <pattern
        id="blocks"
        width="96"
        height="40"
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(29)"
      >
        <rect width="86" height="33" rx="2" fill="gray" fillOpacity="0.2" />
      </pattern>
      <rect width="100%" height="100%" fill="url(#blocks)" />
      <svg x="50%" y="56%" overflow="visible">
        <path d="M0 0C-6-10-14-17-14-27a14 14 0 0 1 28 0C14-17 6-10 0 0" fill="#C4241B" />
        <circle cy="-27" r="5" fill="white" />
      </svg>
    </svg>
  );
}
