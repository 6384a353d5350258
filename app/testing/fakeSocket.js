// Stands in for socket.io-client. A test plays the server with `deliver` and `emitWithAck`.
const listeners = new Map();

export const fakeSocket = {
  connected: false,
  active: false,
  emit: jest.fn(),
  emitWithAck: jest.fn(async () => ({ok: true, blockedIds: []})),

  on: (event, listener) => listeners.set(event, [...(listeners.get(event) ?? []), listener]),
  off(event, listener) {
    const others = listeners.get(event).filter(other => other !== listener);
    listeners.set(event, others);
  },
  connect: () => Object.assign(fakeSocket, {connected: true, active: true}),
  disconnect: () => Object.assign(fakeSocket, {connected: false, active: false}),

  deliver: (event, payload) => listeners.get(event)?.forEach(listener => listener(payload)),
};

export const io = () => fakeSocket;
