import { ICONS } from '../../constants';
import { getErrorMessage, hasErrorCode } from '../../services';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Replaces content that failed to load and has no cached copy. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon={hasErrorCode(error, 'NETWORK_ERROR') ? ICONS.offline : ICONS.warning}
      title="That did not load."
      message={getErrorMessage(error)}
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
