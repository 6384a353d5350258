import {screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {network} from '../../../testing/network';
import {startServer} from '../../../testing/realServer';
import {renderScreen} from '../../../testing/render';
import {serverApi} from '../../store/api';
import '../../store/mapApi';
import {useKnownPlan} from './useKnownPlan';

function Facts({route}) {
  const {currentData: plan, error} = useKnownPlan(route.params);
  return <Text>{[plan?.placeName, plan?.description, error?.code].filter(Boolean).join()}</Text>;
}

test.each(['id', 'slug'])(
  'offline, a plan opened by %s is at the place that the map has learned of since',
  async key => {
    const server = await startServer();
    const user = await server.signUp('Ana');
    const fields = {placeName: 'Club', description: 'Bring a ball'};
    const plan = await server.makePlan(user, await server.makeCommunity(user), fields);
    const params = {[key]: {id: plan.id, slug: plan.shareSlug}[key]};
    const store = await renderScreen(Facts, {server, user, params});
    await screen.findByText('Club,Bring a ball');

    await server.call(user, 'put', `/plans/${plan.id}`, {placeName: 'Costanera'});
    await store.dispatch(serverApi.endpoints.mapPlans.initiate());
    network.cutOff();
    await renderScreen(Facts, {params});
    expect(await screen.findByText(/offline/)).toHaveTextContent('Costanera,Bring a ball,offline');
  },
);
