import {CODE_TRIES} from '@local-plans/core/limits';
import {useDispatch, useSelector} from 'react-redux';
import {useSendCodeMutation} from '../../store/accountApi';
import {attemptChanged, selectAttempt} from '../../store/registration';

/**
 * Gives `start({email, purpose, password?})`, which has a code emailed and stores its attempt. Asked
 * for the same again, the server keeps the last attempt, so the code already received still works.
 */
export function useNewAttempt(onStarted) {
  const dispatch = useDispatch();
  const continues = useSelector(selectAttempt)?.attemptId;
  const [sendCode, {isLoading}] = useSendCodeMutation();

  async function start({email, purpose, password}) {
    const result = await sendCode({email, purpose, password, continues});
    if (!result.data) return result;
    const isNew = result.data.attemptId !== continues;
    dispatch(
      attemptChanged({...result.data, email, purpose, ...(isNew && {triesLeft: CODE_TRIES})}),
    );
    onStarted?.();
    return result;
  }

  return [start, isLoading];
}
