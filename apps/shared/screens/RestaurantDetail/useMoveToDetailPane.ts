import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { useIsSplitView, useStackNavigation } from '../../hooks';

/** When the window becomes wide, closes Detail and selects restaurant `id` in the list under it. */
export function useMoveToDetailPane(id: string) {
  const container = useContext(NavigationContainerRefContext);
  const navigation = useStackNavigation();
  const isSplitView = useIsSplitView();
  const wasSplitViewRef = useRef(isSplitView);

  useEffect(() => {
    const hasWidened = isSplitView && !wasSplitViewRef.current;
    wasSplitViewRef.current = isSplitView;
    if (!hasWidened || !navigation.isFocused()) return;

    const tabState = container?.getRootState()?.routes.at(-2)?.state;
    const tab = tabState?.routes[tabState.index ?? 0];
    if (!tabState || !tab || tab.name === 'Profile') return;
    navigation.goBack();
    container?.dispatch({
      ...CommonActions.setParams({ selected: id }),
      source: tab.key,
      target: tabState.key,
    });
  }, [container, navigation, isSplitView, id]);
}
