import type { PropsWithChildren } from 'react';
import { ICONS } from '../../constants';
import { useTranslate } from '../../contexts';
import { getErrorMessage } from '../../services';
import { ScrollContainer } from '../layout/ScrollContainer';
import { EmptyState } from './EmptyState';

interface LinkErrorScreenProps extends PropsWithChildren {
  error: unknown;
  message: string;
}

/** Says why the server refused a mailed link. `children` are the buttons for the next step. */
export function LinkErrorScreen({ error, message, children }: LinkErrorScreenProps) {
  const t = useTranslate();
  return (
    <ScrollContainer>
      <EmptyState icon={ICONS.warning} title={getErrorMessage(t, error)} message={message}>
        {children}
      </EmptyState>
    </ScrollContainer>
  );
}
