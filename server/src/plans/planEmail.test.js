import assert from 'node:assert/strict';
import {test} from 'node:test';
import ICAL from 'ical.js';
import {HOUR, toIso} from '#core/time';
import {makePlan} from '../../testing/fixtures.js';
import {noticeTypesOf, stageGame} from '../../testing/game.js';
import {countRows} from '../db/countRows.js';

function entryIn({attachments: [{content}]}) {
  const calendar = new ICAL.Component(ICAL.parse(content.toString()));
  const {uid, sequence, summary, location, startDate, endDate} = new ICAL.Event(
    calendar.getFirstSubcomponent('vevent'),
  );
  const times = [startDate, endDate].map(time => time.toJSDate().toISOString());
  const addresses = calendar
    .toString()
    .replace(/\r\n /g, '')
    .match(/[\w-]+@[\w.]+/g);
  return {
    method: calendar.getFirstPropertyValue('method'),
    uid,
    sequence,
    summary,
    location,
    times,
    addresses,
  };
}

const PLANS = {
  'across midnight': {startsAt: '2027-06-19T01:30:00.000Z'},
  'in Tokyo': {startsAt: '2027-06-19T14:30:00.000Z', lat: 35.68, lng: 139.76},
};

for (const [name, fields] of Object.entries(PLANS)) {
  test(`one calendar entry is added, updated and withdrawn, ${name}`, async t => {
    const title = 'Fútbol; 5, "mixto" END:VEVENT';
    const {ana, beto, plan, path, join, newEmails} = await stageGame(t, {title, ...fields});
    await join(beto);
    const [added] = (await newEmails(beto)).map(entryIn);
    assert.deepEqual(added, {
      method: 'REQUEST',
      uid: plan.id,
      sequence: added.sequence,
      summary: title,
      location: plan.placeName,
      times: [plan.startsAt, plan.endsAt],
      addresses: ['plans@example.com', beto.email],
    });

    const endsAt = toIso(Date.parse(plan.endsAt) + HOUR);
    await ana.put(path, {endsAt});
    const [updated] = (await newEmails(beto)).map(entryIn);
    await ana.post(`${path}/cancel`);
    const [withdrawn] = (await newEmails(beto)).map(entryIn);
    assert.deepEqual([updated.method, updated.uid, updated.times[1]], ['REQUEST', plan.id, endsAt]);
    assert.deepEqual([withdrawn.method, withdrawn.uid], ['CANCEL', plan.id]);
    assert.ok(added.sequence < updated.sequence && updated.sequence < withdrawn.sequence);

    const organizers = (await newEmails(ana)).map(email => entryIn(email).method);
    assert.deepEqual(organizers, ['REQUEST', 'REQUEST', 'CANCEL']);
  });
}

test('a leave or a removal withdraws the entry, and a promotion brings one', async t => {
  const {ana, beto, cami, path, join, leave, newEmails} = await stageGame(t, {capacity: 2});
  const methodsFor = async user => (await newEmails(user)).map(email => entryIn(email).method);
  await join(beto);
  await join(cami);
  assert.deepEqual([await methodsFor(beto), await methodsFor(cami)], [['REQUEST'], []]);
  await leave(beto);
  assert.deepEqual([await methodsFor(beto), await methodsFor(cami)], [['CANCEL'], ['REQUEST']]);
  await ana.delete(`${path}/attendees/${cami.id}`);
  assert.deepEqual(await methodsFor(cami), ['CANCEL']);
});

test('someone who joins and leaves at once gets nothing', async t => {
  const {beto, join, leave, newEmails} = await stageGame(t);
  await join(beto);
  await leave(beto);
  assert.deepEqual(await newEmails(beto), []);
});

test('however much happens while mail is down, one email says how things stand', async t => {
  const {ctx, mailbox, ana, beto, path, join, newSubjects} = await stageGame(t);
  await join(beto);
  await mailbox.stop();
  for (let count = 1; count <= 20; count++) await ana.put(path, {pricePyg: count * 1000});
  await ana.post(`${path}/cancel`);
  assert.equal(await countRows(ctx.db.selectFrom('outbox').where('userId', '=', beto.id)), 1);
  await mailbox.resume();
  assert.deepEqual(await newSubjects(beto), ['Cancelled: Fútbol 5']);
});

test('news that comes while an email is on its way follows it', async t => {
  const {mailbox, ana, beto, path, join, newSubjects} = await stageGame(t);
  await join(beto);
  mailbox.beforeEach(address => address === beto.email && ana.post(`${path}/cancel`));
  await ana.put(path, {pricePyg: 1000});
  assert.match((await mailbox.next(beto.email)).text, /new price/);
  assert.deepEqual(await newSubjects(beto), ['Changed: Fútbol 5', 'Cancelled: Fútbol 5']);
});

test('a pin moved by a metre, or a mended letter, is no new place', async t => {
  const {ana, beto, plan, path, join} = await stageGame(t);
  await join(beto);
  await ana.put(path, {lat: plan.lat + 0.00001, placeName: 'Parque Ñu Guazú'});
  assert.deepEqual(await noticeTypesOf(beto), []);
  await ana.put(path, {lat: plan.lat + 0.01});
  assert.deepEqual(await noticeTypesOf(beto), ['changed']);
});

test('one click turns off the emails that are not essential, and no others', async t => {
  const {ana, beto, visitor, community, path, join, newEmails, newSubjects} = await stageGame(t);
  await join(beto);
  const [{text, headerLines}] = await newEmails(beto);
  const headers = headerLines.map(({line}) => line).join('\n');
  const [, url] = /^List-Unsubscribe: <(.+)>$/m.exec(headers);
  assert.ok(text.includes(url) && headers.includes('List-Unsubscribe=One-Click'));

  await visitor.get(url);
  await visitor.refused('not_found', 'POST', url.replace(beto.id, ana.id));
  assert.equal((await beto.get('/me')).planEmails, true);
  await visitor.post(url, 'List-Unsubscribe=One-Click', {
    headers: {'content-type': 'application/x-www-form-urlencoded'},
  });

  await makePlan(ana, community, {title: 'Otro'}, [beto]);
  await ana.delete(`${path}/attendees/${beto.id}`);
  assert.deepEqual(await newSubjects(beto), ["You're no longer in: Fútbol 5"]);
});
