import {DAY, toIso} from '@local-plans/core/time';
import {fireEvent, screen} from '@testing-library/react-native';
import {network} from '../../../testing/network';
import {startServer} from '../../../testing/realServer';
import {caughtUp, renderApp} from '../../../testing/render';
import '../../../testing/systemEvents';

jest.mock('socket.io-client', () => require('../../../testing/realSocket'));

test('it opens on a plan joined on another device, and follows it with no request', async () => {
  const server = await startServer();
  const [oscar, user] = [await server.signUp('Óscar'), await server.signUp('Ana')];
  const community = await server.makeCommunity(oscar, [user]);
  const startsAt = toIso(Date.now() + 100 * DAY);
  const {id} = await server.makePlan(oscar, community, {title: 'Asado', startsAt});
  const store = await renderApp({server, user});
  fireEvent.press(await screen.findByRole('tab', {name: 'Calendar'}));
  await screen.findByText('No plans yet');
  await caughtUp(store);

  network.log = [];
  await server.call(user, 'post', `/plans/${id}/rsvp`);
  await screen.findByText('Asado');
  fireEvent.press(screen.getByRole('button', {name: /1 plan$/, selected: true}));
  await server.call(oscar, 'post', `/plans/${id}/cancel`);
  await screen.findAllByTestId('hollow dot');
  expect(network.log).toEqual([]);
});
