import { ICONS } from '../../constants';
import { useTranslate } from '../../contexts';
import { getErrorMessage, hasErrorCode } from '../../services';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Replaces content that failed to load and has no cached copy. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const t = useTranslate();
  return (
    <EmptyState
      icon={hasErrorCode(error, 'NETWORK_ERROR') ? ICONS.offline : ICONS.warning}
      title={t('common.loadFailed')}
      message={getErrorMessage(t, error)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
