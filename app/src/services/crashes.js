import {ERROR_NAME, MAX_FRAMES, STACK_FRAME} from '@local-plans/core/schemas/service';
import {Platform} from 'react-native';
import {installedVersion} from './installedVersion';
import {request} from './http';

const MAX_CRASHES_A_RUN = 5;

// V8 and Hermes write `at name (path:1:2)`, and Firefox and Safari `name@path:1:2`.
const CALLER = /^\s*at (?:async |new )?([\w$.]+) |^([\w$.]+)[^@\s]*@/;
const SPOT = /([\w.-]+\.(?:js|jsx|bundle|jsbundle))(?:\?\S*)?(:\d+:\d+)\)?$/;

function frameOf(line) {
  const [, file, position] = SPOT.exec(line) ?? [];
  const [, after, before] = CALLER.exec(line) ?? [];
  return file && `${(after ?? before ?? '').slice(0, 40)}@${file}${position}`;
}

/** Where in the code an error arose. Its message is left out: it can quote a token or typed text. */
export const describeCrash = ({name, message, stack = ''}) => ({
  platform: Platform.OS,
  version: installedVersion,
  name: ERROR_NAME.test(name) ? name : 'Error',
  frames: stack
    .replace(`: ${message}`, '')
    .split('\n')
    .map(frameOf)
    .filter(frame => STACK_FRAME.test(frame))
    .slice(0, MAX_FRAMES),
});

/** Gives `send(error)`, which tells the server of the first few and says whether this one is new. */
export function createCrashSender() {
  const seen = new Set();
  return function send(error) {
    const data = describeCrash(Object(error));
    const key = JSON.stringify(data);
    if (seen.has(key)) return false;
    seen.add(key);
    if (seen.size <= MAX_CRASHES_A_RUN) {
      request({method: 'POST', url: '/crashes', data, anonymous: true}).catch(() => {});
    }
    return true;
  };
}
