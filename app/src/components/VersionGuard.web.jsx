/** The browser's build comes from the server itself, so it has no store to be updated from. */
export const VersionGuard = ({children}) => children;
