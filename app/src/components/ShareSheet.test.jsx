import {render, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {renderScreen} from '../../testing/render';
import {ShareSheet} from './ShareSheet';

const LINK = {title: 'Fútbol 5', text: 'Martes 20:00', url: 'https://plans.test/p/abc'};

/** Gets what another app would be given, after React Native has dropped what it does not pass on. */
const offer = jest.fn();

Object.assign(NativeModules, {
  ShareModule: {share: ({title, message}) => offer({subject: title, message})},
  ActionSheetManager: {
    showShareActionSheetWithOptions: ({subject, message}, fail, succeed) =>
      offer({subject, message}).then(succeed, fail),
  },
});

beforeEach(() => offer.mockReset().mockResolvedValue());

test('opening offers the words and the link once, under the title, and hands back', () => {
  const onClose = jest.fn();
  const sheet = visible => <ShareSheet visible={visible} link={{...LINK}} onClose={onClose} />;
  render(sheet(false));
  expect(offer).not.toHaveBeenCalled();

  screen.rerender(sheet(true));
  screen.rerender(sheet(true));
  expect(offer.mock.calls).toEqual([
    [{subject: 'Fútbol 5', message: 'Martes 20:00\nhttps://plans.test/p/abc'}],
  ]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet that the system cannot open says so', async () => {
  offer.mockRejectedValue(new Error('no activity'));
  await renderScreen(<ShareSheet visible link={LINK} onClose={() => {}} />);
  expect(await screen.findByText("Sharing couldn't be opened.")).toBeTruthy();
});
