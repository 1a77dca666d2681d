import { SegmentedTabs } from '../../components';
import { useTranslate } from '../../contexts';
import type { StackScreenProps } from '../../types';
import { AboutTab } from './AboutTab';
import { FaqTab } from './FaqTab';

export function AboutScreen({ navigation, route }: StackScreenProps<'About'>) {
  const t = useTranslate();
  const tab = route.params?.tab === 'faq' ? 'faq' : 'about';
  return (
    <>
      <SegmentedTabs
        labels={{ about: t('about.tabs.about'), faq: t('about.tabs.faq') }}
        selected={tab}
        onSelect={value => navigation.setParams({ tab: value })}
      />
      {tab === 'faq' ? <FaqTab expandedId={route.params?.question} /> : <AboutTab />}
    </>
  );
}
