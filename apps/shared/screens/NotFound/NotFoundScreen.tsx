import { NotFoundState, ScrollContainer } from '../../components';

export function NotFoundScreen() {
  return (
    <ScrollContainer>
      <NotFoundState title="There is no such page." />
    </ScrollContainer>
  );
}
