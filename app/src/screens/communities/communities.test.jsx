import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {fakeSocket} from '../../../testing/fakeSocket';
import {network} from '../../../testing/network';
import {startServer} from '../../../testing/realServer';
import {renderApp} from '../../../testing/render';
import {navigationRef} from '../../navigation/links';

const STAFF = 'staff@example.com';

const press = async name => fireEvent.press(await screen.findByRole('button', {name}));
const uploads = () => network.log.filter(({route}) => route === 'POST /uploads');

/** Ana owns Cerros, where Beto has posted and has a plan that she joined. Sara is a central moderator. */
async function openAs(reader) {
  const server = await startServer({MODERATOR_EMAILS: STAFF});
  const [ana, beto] = [await server.signUp('Ana'), await server.signUp('Beto')];
  const sara = await server.signUp('Sara', {email: STAFF});
  const club = await server.makeCommunity(ana, [beto], {name: 'Cerros', visibility: 'approval'});
  const url = `/communities/${club.id}`;
  const post = await server.call(beto, 'post', `${url}/posts`, {text: 'Vendo seguidores'});
  await server.makePlan(beto, club, {}, [ana]);
  await renderApp({server, user: {ana, sara}[reader]});
  await screen.findByRole('tab', {name: 'Map'});
  const feed = async () => JSON.stringify(await server.call(ana, 'get', `${url}/posts`));
  return {server, ana, beto, sara, club, url, post, feed};
}

async function confirmWithContent(action) {
  await screen.findByText(/^1 plan will be cancelled. 1 other person had signed up./);
  const dialog = within(screen.getAllByTestId('modal')[0]);
  fireEvent.press(dialog.getByRole('checkbox', {name: 'Also remove their posts and messages'}));
  fireEvent.press(dialog.getByRole('button', {name: action}));
}

test('an admin sees a request arrive, finds a member, and bans him with his posts', async () => {
  const {server, sara, club, url, post, feed} = await openAs('ana');
  fireEvent.press(screen.getByRole('tab', {name: 'Communities'}));
  await screen.findByText('Admin');
  await server.call(sara, 'post', `${url}/membership`);
  fakeSocket.deliver('members:changed', {communityId: club.id});
  await screen.findByText('1 request');

  await press(/^Cerros/);
  await press('Members · 1 request');
  fireEvent.press(await screen.findByRole('tab', {name: 'Members'}));
  await screen.findByText('Ana');
  fireEvent.changeText(screen.getByLabelText('Search members'), 'bet');
  await waitFor(() => expect(screen.queryByText('Ana')).toBeNull());
  await press('Options for Beto');
  await press('Ban');
  await confirmWithContent('Ban');
  await screen.findByText('Nobody here has that name');
  expect(await feed()).not.toContain(post.text);
});

test('a hung upload can be stopped, and the post then goes without it', async () => {
  const {club, feed} = await openAs('ana');
  const photo = {uri: 'file:///photo.jpg', type: 'image/jpeg', fileName: 'photo.jpg'};
  launchImageLibrary.mockResolvedValueOnce({assets: [photo, photo]});
  let recover;
  const recovered = new Promise(resolve => (recover = resolve));
  network.intercept(async (route, forward) => {
    if (route === 'POST /uploads') await recovered;
    return forward();
  });

  act(() => navigationRef.navigate('Composer', {communityId: club.id}));
  await press('Add images');
  await waitFor(() => expect(uploads()).toHaveLength(1));
  await press('Stop the upload');
  recover();
  fireEvent.changeText(screen.getByLabelText('Text'), 'Sin foto');
  fireEvent.press(await screen.findByRole('button', {name: 'Post', disabled: false}));
  await waitFor(async () => expect(await feed()).toContain('Sin foto'));
  expect(uploads()).toHaveLength(1);
});

test('a central moderator sees what a person was reported from, suspends him and lifts it', async () => {
  const {server, ana, beto, post, feed} = await openAs('sara');
  const about = {targetType: 'user', targetId: beto.id, sourceType: 'post', sourceId: post.id};
  await server.call(ana, 'post', '/reports', {...about, reason: 'spam'});
  act(() => navigationRef.navigate('Moderation'));
  await screen.findByText(post.text);
  await press('Suspend account');
  await confirmWithContent('Suspend account');
  await screen.findByText('No open reports');
  expect(await feed()).not.toContain(post.text);

  act(() => navigationRef.navigate('Suspensions'));
  await press('Lift the suspension of Beto');
  await screen.findByText('Nobody is suspended');
});
