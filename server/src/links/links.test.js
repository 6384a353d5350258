import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makeCommunity, makePlan, makeUsers} from '../../testing/fixtures.js';
import {startServer} from '../../testing/server.js';
import {linkMarkup, previewTags} from './linkPage.js';
import {findPreview} from './preview.js';

const ANDROID = '/.well-known/assetlinks.json';
const APPLE = '/.well-known/apple-app-site-association';

async function start(t, visibility) {
  const server = await startServer(t);
  const [ana, beto] = await makeUsers(server, 'Ana', 'Beto');
  const community = await makeCommunity(ana, [], {name: 'Los "Pynandi"', visibility});
  const plan = await makePlan(ana, community, {title: 'Fútbol <b>& asado'});
  const [url, link] = [`/plans/${plan.id}`, `/plans/by-slug/${plan.shareSlug}`];
  return {...server, ana, beto, community, plan, url, link};
}

test('an outsider of a public community sees no people, and joins both at once', async t => {
  const {beto, plan, url, link} = await start(t, 'public');
  const seen = await beto.get(link);
  assert.deepEqual([seen.placeName, seen.goingCount, seen.attendees], [plan.placeName, 1, []]);
  await beto.refused('members_only', 'GET', `${url}/attendees`);
  await beto.refused('members_only', 'POST', `${url}/rsvp`);

  const joined = await beto.post(`${url}/rsvp`, {joinCommunity: true});
  assert.deepEqual(joined.community.myMembership, {role: 'member', status: 'active'});
  assert.deepEqual([joined.myRsvp.state, joined.attendees.length], ['going', 2]);
});

test('a plan that cannot be joined does not join its community either', async t => {
  const {ana, beto, url} = await start(t, 'public');
  await ana.post(`${url}/cancel`);
  await beto.refused('plan_cancelled', 'POST', `${url}/rsvp`, {joinCommunity: true});
  assert.deepEqual((await beto.get('/me/communities')).items, []);
});

test('an outsider of an approval community gets no place or people', async t => {
  const {ana, beto, community, plan, url, link} = await start(t, 'approval');
  await beto.refused('members_only', 'POST', `${url}/rsvp`, {joinCommunity: true});
  await beto.refused('members_only', 'DELETE', `${url}/rsvp`);
  await beto.refused('members_only', 'GET', url);
  await beto.refused('members_only', 'GET', `/communities/${community.id}/plans`);

  const seen = await beto.get(link);
  assert.deepEqual(
    [seen.restricted, seen.title, seen.community.myMembership],
    [true, plan.title, null],
  );
  for (const hidden of [plan.placeName, plan.lat, plan.lng, ana.id, 'goingCount']) {
    assert.ok(!JSON.stringify(seen).includes(hidden), hidden);
  }

  await beto.post(`/communities/${community.id}/membership`);
  assert.equal((await beto.get(link)).restricted, true);
  await ana.put(`/communities/${community.id}/members/${beto.id}`, {status: 'banned'});
  await beto.refused('banned', 'GET', link);
  await beto.refused('plan_not_found', 'GET', '/plans/by-slug/x7k2q9');
});

async function pageOf(ctx, slug) {
  const {preview} = await findPreview(ctx, slug);
  return previewTags(ctx.settings, preview, 'en') + linkMarkup(preview, 'en');
}

test("before sign-in, a public plan's link shows the plan as text, and none of its people", async t => {
  const {ctx, visitor, ana, plan} = await start(t, 'public');
  await ana.put(`/plans/${plan.id}`, {capacity: 14, pricePyg: 25_000, description: '<b>Vení</b>'});
  const page = await pageOf(ctx, `${plan.shareSlug.toUpperCase()}.`);
  assert.match(page, /og:title" content="Fútbol &[^<>"]+ asado"/);
  assert.match(page, /16 June, 10:00 – 12:00 \(Paraguay time\) · Parque Ñu Guasu · Gs. 25.000/);
  for (const part of [plan.shareUrl, '13 seats left', '&#60;b&#62;Vení', '/preview.png'])
    assert.ok(page.includes(part), part);

  const reply = JSON.stringify(await visitor.get(`/links/${plan.shareSlug}`));
  for (const secret of [ana.id, 'Ana']) assert.ok(!(page + reply).includes(secret), secret);
  for (const slug of ['abcdefghjk', 'x\0', '']) assert.equal(await findPreview(ctx, slug), null);
});

test("a link gives the time in the zone of the plan's place", async t => {
  const {ctx, ana, community} = await start(t, 'public');
  const inMadrid = {lat: 40.4168, lng: -3.7038, startsAt: '2030-07-10T18:00:00Z'};
  const {shareSlug, timeZone} = await makePlan(ana, community, inMadrid);
  assert.equal(timeZone, 'Europe/Madrid');
  assert.match(await pageOf(ctx, shareSlug), /10 July, 20:00 – 22:00 \(Madrid time\)/);
});

test("an approval community's link tells only its name", async t => {
  const {ctx, plan} = await start(t, 'approval');
  const page = await pageOf(ctx, plan.shareSlug);
  assert.match(page, /Pynandi/);
  assert.doesNotMatch(page, /Fútbol|June|Guasu/);
});

test('the association files come from the settings, and are absent without them', async t => {
  const unset = await startServer(t);
  for (const url of [ANDROID, APPLE]) await unset.visitor.refused('not_found', 'GET', url);

  const prints = ['AB', 'CD'].map(byte => Array(32).fill(byte).join(':'));
  const env = {ANDROID_CERT_SHA256: prints.join(', ').toLowerCase(), APPLE_TEAM_ID: 'ABCDE12345'};
  const {visitor} = await startServer(t, {env});
  assert.deepEqual((await visitor.get(ANDROID))[0].target.sha256_cert_fingerprints, prints);
  assert.deepEqual((await visitor.get(APPLE)).applinks.details, [
    {appIDs: ['ABCDE12345.app.localplans'], components: [{'/': '/p/*'}]},
  ]);
});
