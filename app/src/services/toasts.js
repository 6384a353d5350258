// Toasts wait their turn. One that counts down a wait stays behind them until that wait is over.
import {SECOND} from '@local-plans/core/time';
import i18next from 'i18next';
import {now} from './time';

const TOAST_TIME = 3 * SECOND;
const SHORTEST_TURN = 1.5 * SECOND;

const listeners = new Set();
let queue = [];
let countdown = null;
let timer;

export const currentToast = () => queue[0] ?? countdown;

export function watchToasts(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function update() {
  clearTimeout(timer);
  const current = currentToast();
  if (current) {
    current.shownAt ??= Date.now();
    const turnLeft = current.shownAt + (queue.length > 1 ? SHORTEST_TURN : TOAST_TIME) - Date.now();
    timer = setTimeout(dismissToast, current.until ? current.until - now() : turnLeft);
  }
  listeners.forEach(listener => listener());
}

export function dismissToast() {
  if (!queue.shift()) countdown = null;
  update();
}

/** A wait belongs to the screen on which it was met. */
export function dismissCountdown() {
  countdown = null;
  update();
}

export function clearToasts() {
  queue = [];
  dismissCountdown();
}

/** `tone` is `success`, `error` or `info`. */
export function toast(tone, text, onPress) {
  const repeated = queue.find(waiting => waiting.text === text);
  if (repeated) repeated.shownAt = null;
  else queue.push({tone, text, onPress});
  update();
}

export const wordRefusal = ({code}) => i18next.t([`refusals.${code}`, 'refusals.internal']);

/** With units, since `15:00` would read as a time of day. */
export function wordWait(seconds) {
  const parts = {
    h: Math.floor(seconds / 3600),
    min: Math.floor(seconds / 60) % 60,
    s: seconds % 60,
  };
  const time = Object.entries(parts)
    .flatMap(([unit, count]) => (count ? `${count} ${unit}` : []))
    .join(' ');
  return i18next.t('common.tryAgainIn', {time});
}

export function toastRefusal(error) {
  if (error.code === 'abandoned') return;
  // A refusal that names fields is worded beside them.
  const text = wordRefusal(error.fields ? {code: 'invalid_input'} : error);
  if (!error.retryAfter) return toast('error', text);
  // Earlier refusals of the same try are outdated by this one.
  queue = queue.filter(({tone}) => tone !== 'error');
  countdown = {tone: 'error', text, until: now() + error.retryAfter * SECOND};
  update();
}
