const channel = new BroadcastChannel('local-plans:account');

/** Says who is signed in now: a user, or null. */
export const tellOtherTabs = user => channel.postMessage({user});

/** Gives the function that stops it. */
export function watchOtherTabs(listener) {
  const hear = ({data}) => listener(data.user);
  channel.addEventListener('message', hear);
  return () => channel.removeEventListener('message', hear);
}
