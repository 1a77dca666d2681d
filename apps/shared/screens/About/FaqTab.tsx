import { AppText, Card, Collapsible, ScrollContainer } from '../../components';
import { FAQ } from '../../constants';

/** The question with `expandedId` is listed first, so its answer is visible without scrolling. */
export function FaqTab({ expandedId }: { expandedId: string | undefined }) {
  const entries = Object.entries(FAQ);
  const orderedEntries = [
    ...entries.filter(([id]) => id === expandedId),
    ...entries.filter(([id]) => id !== expandedId),
  ];
  return (
    <ScrollContainer>
      <Card variant="grouped" layout="rows">
        {orderedEntries.map(([id, { question, answer }]) => (
          <Collapsible
            key={id}
            header={<AppText variant="rowTitle">{question}</AppText>}
            isInitiallyExpanded={id === expandedId}
          >
            <AppText>{answer}</AppText>
          </Collapsible>
        ))}
      </Card>
    </ScrollContainer>
  );
}
