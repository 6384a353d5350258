import fastifyHelmet from '@fastify/helmet';

const SELF = "'self'";
const NONE = "'none'";

// The two style elements that the app adds. If an upgrade changes one, every browser test fails.
const ADDED_STYLES = [
  // react-native-web's is empty: its rules go in through the CSSOM, which needs no permission.
  "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='",
  // expo-image's transitions.
  "'sha256-Rpmxwltlfme8WzVMuwiKY7VgrlVoM5dc8GMiTqaLo3M='",
];

const tileHostOf = template => new URL(template).origin.replace('{s}', '*');

function policyFor({publicUrl, mapTilesUrl}) {
  return {
    defaultSrc: NONE,
    scriptSrc: SELF,
    styleSrc: [SELF, ...ADDED_STYLES],
    fontSrc: SELF,
    imgSrc: [SELF, 'blob:', 'data:', ...(mapTilesUrl ? [tileHostOf(mapTilesUrl)] : [])],
    // Older Safaris do not count a socket as 'self'.
    connectSrc: [SELF, publicUrl.replace('http', 'ws')],
    baseUri: NONE,
    workerSrc: SELF,
    formAction: SELF,
    frameAncestors: NONE,
  };
}

/** Security headers for what browsers render. The page may load only from here and the tile host. */
export const protectPages = (app, settings) =>
  app.register(fastifyHelmet, {
    contentSecurityPolicy: {useDefaults: false, directives: policyFor(settings)},
    strictTransportSecurity: settings.publicUrl.startsWith('https:') && {includeSubDomains: false},
    // Tile servers ask to be told the site. They never learn a plan's link.
    referrerPolicy: {policy: 'strict-origin'},
    xFrameOptions: {action: 'deny'},
  });
