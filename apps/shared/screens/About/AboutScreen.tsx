import { SegmentedTabs } from '../../components';
import type { StackScreenProps } from '../../types';
import { AboutTab } from './AboutTab';
import { FaqTab } from './FaqTab';

const TAB_LABELS = { about: 'About', faq: 'FAQ' };

export function AboutScreen({ navigation, route }: StackScreenProps<'About'>) {
  const tab = route.params?.tab === 'faq' ? 'faq' : 'about';
  return (
    <>
      <SegmentedTabs
        labels={TAB_LABELS}
        selected={tab}
        onSelect={value => navigation.setParams({ tab: value })}
      />
      {tab === 'faq' ? <FaqTab expandedId={route.params?.question} /> : <AboutTab />}
    </>
  );
}
