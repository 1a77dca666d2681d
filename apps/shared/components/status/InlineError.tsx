import { ICONS } from '../../constants';
import { getErrorMessage } from '../../services';
import { Banner } from './Banner';

interface InlineErrorProps {
  /** Nothing is rendered while this is null. */
  error: unknown;
  onRetry?: () => unknown;
  isRounded?: boolean;
}

export function InlineError({ error, onRetry, isRounded }: InlineErrorProps) {
  if (!error) return null;
  return (
    <Banner
      tone="error"
      icon={ICONS.warning}
      message={getErrorMessage(error)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
      isRounded={isRounded}
    />
  );
}
