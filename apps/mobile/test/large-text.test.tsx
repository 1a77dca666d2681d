import { Banner, Icon, SearchField } from '@placard/shared/components';
import { ICONS } from '@placard/shared/constants';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import Svg from 'react-native-svg';
import { renderComponent } from './support/component.renderer';

jest.useFakeTimers();

function renderAtFontScale(fontScale, element) {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });
  renderComponent(element);
}

test.each([
  [1, 'Search neighborhoods'],
  [1.5, 'Search'],
])('at font scale %s, the placeholder is "%s"', (fontScale, expected) => {
  renderAtFontScale(
    fontScale,
    <SearchField label="Query" placeholder="Search neighborhoods" value="" />,
  );
  expect(screen.getByLabelText('Query').props.placeholder).toBe(expected);
});

test.each([
  [12, 1.5, 18],
  [12, 3, 22],
  [24, 3, 24],
])('an icon of size %s at font scale %s is %s wide', (size, fontScale, expected) => {
  renderAtFontScale(fontScale, <Icon icon={ICONS.warning} size={size} />);
  expect(screen.UNSAFE_getByType(Svg).props.width).toBe(expected);
});

test.each([
  [1, 'row'],
  [2, 'column'],
])("at font scale %s, a banner's message and action form a %s", (fontScale, flexDirection) => {
  renderAtFontScale(
    fontScale,
    <Banner icon={ICONS.warning} message="Offline" action={{ label: 'Retry' }} />,
  );
  expect(screen.getByTestId('adaptive-row')).toHaveStyle({ flexDirection });
});
