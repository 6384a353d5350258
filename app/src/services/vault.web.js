// The refresh token is a cookie that scripts never see, and the access token stays in memory.
let accessToken;

export const vault = {
  headers: {'X-Session': 'cookie'},
  accessToken: () => accessToken,
  credentials: () => ({}),
  // Only the server can tell whether the cookie is still there.
  load: async () => true,

  async save(session) {
    accessToken = session.accessToken;
  },

  async clear() {
    accessToken = undefined;
  },
};
