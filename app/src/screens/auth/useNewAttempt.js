import {CODE_TRIES} from '@local-plans/core/limits';
import {useSendCodeMutation} from '../../store/accountApi';

/** Gives `start({email, purpose, password?})`, which emails a code and hands over its attempt. */
export function useNewAttempt(onStarted) {
  const [sendCode, {isLoading}] = useSendCodeMutation();

  async function start({email, purpose, password}) {
    const result = await sendCode({email, purpose, password});
    if (result.data) onStarted({...result.data, email, purpose, triesLeft: CODE_TRIES});
    return result;
  }

  return [start, isLoading];
}
