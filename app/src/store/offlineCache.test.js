import {network} from '../../testing/network';
import {startServer} from '../../testing/realServer';
import {launchStore} from '../../testing/render';
import {serverApi} from './api';
import {selectPlan} from './plans';
import './plansApi';

test('a plan that the server has denied does not come back offline', async () => {
  const server = await startServer();
  const user = await server.signUp('Ana');
  const {id} = await server.makePlan(user, await server.makeCommunity(user));
  const store = await launchStore({server, user});
  const read = () => store.dispatch(serverApi.endpoints.plan.initiate({id}, {forceRefetch: true}));
  expect((await read()).data.id).toBe(id);

  network.intercept(() => Response.json({code: 'banned'}, {status: 403}));
  await read();
  network.cutOff();
  const {data, error} = await read();
  expect([data, error]).toEqual([undefined, {code: 'offline'}]);
  expect(selectPlan((await launchStore()).getState(), {id})).toBeUndefined();
});
