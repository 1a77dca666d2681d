export function watchComposition(listener: (isComposing: boolean) => void): () => void {
  // Android's Latin keyboards compose every word, which would stop searching as the user types.
  const isComposingAlways =
    /Android/.test(navigator.userAgent) &&
    !navigator.languages.some(tag => /^(zh|ja|ko)/.test(tag));
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  document.addEventListener('compositionstart', () => listener(!isComposingAlways), options);
  document.addEventListener('compositionend', () => listener(false), options);
  return () => controller.abort();
}
