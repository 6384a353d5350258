export const VERSION = /^\d{1,6}\.\d{1,6}\.\d{1,6}$/;

/** Compares two versions such as 0.9.0 and 0.10.0, number by number. */
export function isOlder(version, other) {
  const [own, others] = [version, other].map(text => text.split('.').map(Number));
  const at = own.findIndex((number, index) => number !== others[index]);
  return at >= 0 && own[at] < others[at];
}
