import type { FaqId } from '../constants';
import { useStackNavigation } from './useStackNavigation';

/** Returns a function that opens the FAQ with one answer expanded. */
export function useOpenFaq() {
  const navigation = useStackNavigation();
  return (question: FaqId) => navigation.navigate('About', { tab: 'faq', question });
}
