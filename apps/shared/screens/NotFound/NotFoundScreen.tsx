import { NotFoundState, ScrollContainer } from '../../components';
import { useTranslate } from '../../contexts';

export function NotFoundScreen() {
  const t = useTranslate();
  return (
    <ScrollContainer>
      <NotFoundState title={t('common.notFound.title')} />
    </ScrollContainer>
  );
}
