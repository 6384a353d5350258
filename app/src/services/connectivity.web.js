const EVENTS = ['online', 'offline'];

export function watchConnection(listener) {
  const report = () => listener(navigator.onLine);
  report();
  EVENTS.forEach(name => window.addEventListener(name, report));
  return () => EVENTS.forEach(name => window.removeEventListener(name, report));
}
