const MAPS_KEYS = {android: 'GOOGLE_MAPS_ANDROID_KEY', ios: 'GOOGLE_MAPS_IOS_KEY'};

const WEB_ADDRESS = {
  shape: /^https?:\/\/[^\s/]+\/?$/,
  hint: 'an address such as https://example.org',
};
const SECURE_ADDRESS = {
  shape: /^https:\/\/[^\s/]+\/?$/,
  hint: 'an https address for a release: phones block plain http, and it would expose passwords',
};
const HOST = {shape: /^[a-z\d-]+(\.[a-z\d-]+)+$/, hint: 'a lower-case host such as example.org'};
const KEY = {shape: /^[\w-]+$/, hint: 'a Google Maps Platform key'};

/** What a platform's native build needs from the settings, and what is wrong with them. */
export function phoneSettings(platform, env, {release} = {}) {
  const mapsKey = MAPS_KEYS[platform];
  const rules = {
    EXPO_PUBLIC_SERVER_URL: release ? SECURE_ADDRESS : WEB_ADDRESS,
    EXPO_PUBLIC_LINK_DOMAIN: HOST,
    [mapsKey]: KEY,
  };
  return {
    values: {LINK_DOMAIN: env.EXPO_PUBLIC_LINK_DOMAIN, MAPS_KEY: env[mapsKey]},
    problems: Object.entries(rules)
      .filter(([name, {shape}]) => !shape.test(env[name] ?? ''))
      .map(([name, {hint}]) => `Set ${name} in app/.env to ${hint}.`),
  };
}
