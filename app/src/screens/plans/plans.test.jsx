import {DAY} from '@local-plans/core/time';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking, ScrollView, Share, View} from 'react-native';
import {startServer} from '../../../testing/realServer';
import {renderApp} from '../../../testing/render';
import {navigationRef} from '../../navigation/links';

const press = async name => fireEvent.press(await screen.findByRole('button', {name}));

/** Óscar's plan, open on the phone of `reader`. `guests` name those who have signed up. */
async function openPlan(reader, fields, guests = []) {
  const server = await startServer();
  const people = {};
  for (const name of ['oscar', 'ana', 'bruno']) people[name] = await server.signUp(name);
  const club = await server.makeCommunity(people.oscar, [people.ana, people.bruno]);
  const signedUp = guests.map(name => people[name]);
  const plan = await server.makePlan(people.oscar, club, fields, signedUp);
  await renderApp({server, user: people[reader]});
  await screen.findByRole('tab', {name: 'Map'});
  act(() => navigationRef.navigate('Plan', {id: plan.id}));
  await screen.findByText('Organized by oscar');
  return {server, plan, url: `/plans/${plan.id}`, ...people};
}

test("Repeat and Publish make the next week's plan, and offer it with its facts", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const {server, oscar, plan} = await openPlan('oscar', {
    startsAt: '2099-06-16T23:00:00Z',
    pricePyg: 25_000,
  });
  await press('Repeat');
  await press('Publish');
  await waitFor(() => expect(share).toHaveBeenCalled());

  const [, next] = (await server.call(oscar, 'get', '/plans')).items;
  const {shareUrl} = await server.call(oscar, 'get', `/plans/${next.id}`);
  expect(Date.parse(next.startsAt) - Date.parse(plan.startsAt)).toBe(7 * DAY);
  expect(share.mock.lastCall[0].message).toBe(
    `Fútbol 5 · Tue 23 Jun 20:00 (Paraguay time) · Parque Ñu Guasu · Gs. 25.000\n${shareUrl}`,
  );
});

test('a refused form scrolls to its error, and again as the keyboard takes its room', async () => {
  await openPlan('oscar');
  await press('Repeat');
  const description = await screen.findByLabelText('Description');
  const form = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  const resize = height => form.props.onLayout({nativeEvent: {layout: {height}}});
  const scrolledTo = () => form.instance.scrollTo.mock.lastCall?.[0].y;
  // Jest lays nothing out, so the field is said to reach from 700 down to its error at 900.
  View.prototype.measureLayout.mockImplementation((content, give) => give(0, 700, 288, 200));

  resize(400);
  fireEvent.changeText(description, 'a'.repeat(1001));
  await press('Publish');
  await screen.findByText('Use at most 1.000 characters.');
  await waitFor(() => expect(scrolledTo()).toBe(684));
  resize(150);
  await waitFor(() => expect(scrolledTo() + 150).toBe(916));
});

test('Join shows a price that the phone had not heard of, and takes a second tap', async () => {
  const {server, oscar, ana, url} = await openPlan('ana');
  await server.call(oscar, 'put', url, {pricePyg: 90_000});
  await press('Join');
  await screen.findByText('Gs. 90.000 per person');
  expect((await server.call(ana, 'get', url)).myRsvp).toBeNull();

  fireEvent.press(await screen.findByRole('button', {name: 'Join', busy: false}));
  await screen.findByText('Going');
});

test('leaving the waitlist asks about a seat that the phone had not heard of', async () => {
  const {server, ana, bruno, url} = await openPlan('ana', {capacity: 2}, ['bruno', 'ana']);
  await server.call(bruno, 'delete', `${url}/rsvp`);
  await press('Leave');
  await screen.findByText("A seat has just opened up, and it's yours.");
  await press('Stay');
  await screen.findByText('Going');
  expect((await server.call(ana, 'get', url)).myRsvp.state).toBe('going');
});

test("a description folds, and only its web links go to the phone's browser", async () => {
  const description = `Mirá https://example.com/cancha, no ftp://example.com. ${'Dale. '.repeat(80)}Fin`;
  await openPlan('ana', {description});
  Linking.openURL.mockResolvedValue();
  screen.getAllByRole('link').forEach(link => fireEvent.press(link));
  expect(Linking.openURL.mock.calls).toEqual([['https://example.com/cancha']]);

  expect(screen.queryByText(/Fin$/)).toBeNull();
  await press('Show more');
  await screen.findByText(/Fin$/);
});
