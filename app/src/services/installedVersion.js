import manifest from '../../package.json';

/** The native projects state the same version, which a test holds them to. */
export const installedVersion = manifest.version;
