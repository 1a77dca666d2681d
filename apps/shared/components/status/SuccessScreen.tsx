import { ICONS } from '../../constants';
import { Button, type ButtonProps } from '../controls/Button';
import { ScrollContainer } from '../layout/ScrollContainer';
import { EmptyState } from './EmptyState';

interface SuccessScreenProps {
  title: string;
  message: string;
  action: ButtonProps;
}

export function SuccessScreen({ title, message, action }: SuccessScreenProps) {
  return (
    <ScrollContainer>
      <EmptyState icon={ICONS.success} iconColor="success" title={title} message={message}>
        <Button {...action} />
      </EmptyState>
    </ScrollContainer>
  );
}
