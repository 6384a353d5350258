// The refresh token is a cookie that scripts never see, and the access token stays in memory.

// The cookie outlives a sign-out made offline, so this mark is stored where every tab can read it.
const RETIRED = 'local-plans:signed-out';

let accessToken;
let queue = Promise.resolve();

const isRetired = () => localStorage.getItem(RETIRED) !== null;

export const vault = {
  headers: {'X-Session': 'cookie'},
  accessToken: () => accessToken,
  credentials: () => ({}),
  // Only the server can tell whether the cookie is still there.
  load: async () => !isRetired(),

  async save(session) {
    accessToken = session.accessToken;
  },

  async clear() {
    accessToken = undefined;
  },

  retire: () => localStorage.setItem(RETIRED, ''),
  async settleRetired(tell) {
    if (!isRetired()) return;
    await tell({});
    localStorage.removeItem(RETIRED);
  },
  /** The new cookie has replaced the retired one, whose session the server has ended. */
  noteNewSession: () => localStorage.removeItem(RETIRED),

  /** Requests that change the cookie go one at a time: across tabs too, except on plain http. */
  inTurn(task) {
    if (navigator.locks) return navigator.locks.request('local-plans:session', task);
    const turn = queue.then(task);
    queue = turn.catch(() => {});
    return turn;
  },
};
