import { AppText, Card, Collapsible, ScrollContainer } from '../../components';
import { FAQ_IDS } from '../../constants';
import { useTranslate } from '../../contexts';

/** The question with `expandedId` is listed first, so its answer is visible without scrolling. */
export function FaqTab({ expandedId }: { expandedId: string | undefined }) {
  const t = useTranslate();
  const orderedIds = [
    ...FAQ_IDS.filter(id => id === expandedId),
    ...FAQ_IDS.filter(id => id !== expandedId),
  ];
  return (
    <ScrollContainer>
      <Card variant="grouped" layout="rows">
        {orderedIds.map(id => (
          <Collapsible
            key={id}
            header={<AppText variant="rowTitle">{t(`about.faq.${id}.question`)}</AppText>}
            isInitiallyExpanded={id === expandedId}
          >
            <AppText>{t(`about.faq.${id}.answer`)}</AppText>
          </Collapsible>
        ))}
      </Card>
    </ScrollContainer>
  );
}
