import { ICONS } from '../../constants';
import { useTranslate } from '../../contexts';
import { getErrorMessage } from '../../services';
import { Banner } from './Banner';

interface InlineErrorProps {
  /** Nothing is rendered while this is null. */
  error: unknown;
  onRetry?: () => unknown;
  isRounded?: boolean;
}

export function InlineError({ error, onRetry, isRounded }: InlineErrorProps) {
  const t = useTranslate();
  if (!error) return null;
  return (
    <Banner
      tone="error"
      icon={ICONS.warning}
      message={getErrorMessage(t, error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      isRounded={isRounded}
    />
  );
}
