import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Platform, StyleSheet, View } from 'react-native';

import { site, technician } from '../../../test/helpers/builders';
import { renderApp, tap } from '../../../test/helpers/renderApp';
import { TestPhone } from '../../../test/helpers/TestPhone';
import { useSettingsStore } from '../../store/useSettingsStore';

const port = { ...site, id: '2', name: 'Test Port' };

beforeEach(() => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
});

async function openSitePicker() {
  const phone = new TestPhone();
  await phone.signIn({ ...technician, sites: [site, port], siteIds: [site.id, port.id] });
  await renderApp(phone);
  await tap(/Test Mine/);
}

/** A phone reports each view's size in whole physical pixels, converted back to dp. */
function mockMeasurement(pixelRatio: number) {
  jest.mocked(View.prototype.measureInWindow).mockImplementation(function (callback) {
    const { width } = StyleSheet.flatten(this.props.style);
    callback(16, 60, Math.floor(width * pixelRatio) / pixelRatio, 1);
  });
}

it.each([1.5, 2.25, 3])('selects an option at a pixel ratio of %d', async (pixelRatio) => {
  mockMeasurement(pixelRatio);
  await openSitePicker();
  const option = await screen.findByRole('menuitem', { name: port.name });
  await act(async () => fireEvent.press(option));

  expect(useSettingsStore.getState().selectedSiteId).toBe(port.id);
});

it('centres the menu in the window, wherever its trigger is', async () => {
  mockMeasurement(2);
  await openSitePicker();
  let menu = await screen.findByRole('menuitem', { name: port.name });
  while (StyleSheet.flatten(menu.props.style)?.maxHeight === undefined) menu = menu.parent;
  const { left, width } = StyleSheet.flatten(menu.props.style);

  expect(left + width / 2).toBe(Dimensions.get('window').width / 2);
  expect(menu).toHaveStyle({ position: 'absolute', top: Dimensions.get('window').height / 2 });
});

it('offers buttons to VoiceOver, and the menu to TalkBack', async () => {
  mockMeasurement(3);
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await openSitePicker();
  const role = Platform.OS === 'ios' ? 'button' : 'menuitem';
  const option = await screen.findByRole(role, { name: port.name });
  await act(async () => fireEvent.press(option));

  expect(useSettingsStore.getState().selectedSiteId).toBe(port.id);
});
