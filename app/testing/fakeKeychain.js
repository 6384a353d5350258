export * from 'react-native-keychain/src/enums';

const entries = new Map();

export const setGenericPassword = jest.fn(async (username, password, {service} = {}) => {
  entries.set(service, {username, password, service});
  return {service};
});

export const getGenericPassword = jest.fn(async ({service} = {}) => entries.get(service) ?? false);

export const resetGenericPassword = jest.fn(async ({service} = {}) => {
  entries.delete(service);
  return true;
});
