/** A refusal in the form that reaches a client's `connect_error` handler, as `error.data`. */
export const handshakeError = refusal =>
  Object.assign(new Error(refusal.message), {data: refusal.toJSON()});
