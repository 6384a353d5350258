import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makeCommunity, makePlan} from '../../testing/fixtures.js';
import {startMailbox} from '../../testing/mailbox.js';
import {startServer} from '../../testing/server.js';

async function start(t) {
  const mailbox = await startMailbox(t);
  const {signUp} = await startServer(t, {env: mailbox.env});
  const [ana, beto] = [await signUp('Ana'), await signUp('Beto')];
  const cami = await signUp('Cami', {language: 'es'});
  const community = await makeCommunity(ana, [beto, cami]);
  const fields = {capacity: 2, startsAt: '2027-06-16T02:00:00Z'};
  const plan = await makePlan(ana, community, fields, [beto, cami]);
  return {mailbox, ana, beto, cami, community, plan, url: `/plans/${plan.id}`};
}

test("a promotion arrives by socket, by list and by email, in Paraguay's time", async t => {
  const {mailbox, ana, beto, cami, community, plan, url} = await start(t);
  const [anasSocket, camisSocket] = [await ana.connect(), await cami.connect()];
  await beto.delete(`${url}/rsvp`);

  const notice = await camisSocket.hears('notice:new');
  assert.deepEqual([notice.type, notice.planId, notice.title], ['promoted', plan.id, plan.title]);
  assert.deepEqual(await cami.get('/me/notices'), {
    readSeq: 0,
    items: [notice],
    nextCursor: null,
    latestSeq: 1,
  });
  const {planId, communityId} = await anasSocket.hears('plan:changed');
  assert.deepEqual(
    {planId, communityId},
    {
      planId: plan.id,
      communityId: community.id,
    },
  );
  assert.deepEqual(anasSocket.heard('notice:new'), []);

  const {subject, text} = await mailbox.next(cami.email);
  assert.equal(subject, 'Ya tenés lugar: Fútbol 5');
  assert.match(text, /15 de junio, 23:00 – miércoles,? 16 de junio, 01:00 \(hora de Paraguay\)/);
  assert.ok(text.includes(plan.shareUrl));
});

test('only a new time, place or price is news, and a cursor gives what came after it', async t => {
  const {mailbox, ana, beto, cami, plan, url} = await start(t);
  await ana.put(url, {title: 'Fútbol 7', description: 'Traé agua', startsAt: plan.startsAt});
  await ana.put(url, {lat: -25.3, pricePyg: 25000});
  const {subject, text} = await mailbox.next(beto.email);
  assert.equal(subject, 'Changed: Fútbol 7');
  assert.match(text, /a new place and price[^]*Price: Gs\. 25\.000/);

  await ana.post(`${url}/cancel`);
  assert.equal((await mailbox.next(beto.email)).subject, 'Cancelled: Fútbol 7');
  const {items} = await cami.get('/me/notices');
  assert.deepEqual(
    items.map(({seq, type, changes}) => [seq, type, changes]),
    [
      [1, 'changed', ['place', 'price']],
      [2, 'cancelled', undefined],
    ],
  );
  assert.deepEqual((await cami.get('/me/notices?after=1')).items, items.slice(1));
  assert.deepEqual(await ana.get('/me/notices'), {
    items: [],
    nextCursor: null,
    latestSeq: 0,
    readSeq: 0,
  });
});

test('a device that polls while notices are written at once skips none', async t => {
  const {ana, beto, community} = await start(t);
  const plans = [];
  while (plans.length < 20) plans.push(await makePlan(ana, community, {}, [beto]));

  const cancelling = Promise.all(plans.map(({id}) => ana.post(`/plans/${id}/cancel`)));
  const seen = [];
  while (seen.at(-1)?.seq !== plans.length) {
    seen.push(...(await beto.get(`/me/notices?after=${seen.at(-1)?.seq ?? 0}`)).items);
  }
  await cancelling;
  assert.deepEqual(seen.map(({planId}) => planId).sort(), plans.map(({id}) => id).sort());
});
