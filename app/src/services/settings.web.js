// The API server serves the browser build, so one build works at any address.
export const serverUrl = window.location.origin;
export const linkOrigin = window.location.origin;
