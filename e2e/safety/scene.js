import {stageCommunity, WITH_STAFF} from '../../server/testing/safety.js';
import {startWorld} from '../support/world.js';

/** `stageCommunity` in a browser's world, with ways to open its chat and its queue. */
export async function startScene(t) {
  const scene = await stageCommunity(await startWorld(t, WITH_STAFF), {name: 'Fútbol Martes'});
  const opening = path => (user, options) => scene.phone({user, path, ...options});
  return {
    ...scene,
    openChat: opening(`/app/plans/${scene.plan.id}/chat`),
    openQueue: opening(`/app/moderation/${scene.community.id}`),
  };
}
