import {Button} from '../../components/Button';
import {useGuestAttempt} from './useGuestAttempt';

/** The way in that needs only the form's address. */
export function CodeOnlyButton({form, label}) {
  const [start, isStarting] = useGuestAttempt();

  function askForCode() {
    const email = form.demand('email');
    if (email) start({email, purpose: 'signin'});
  }

  return (
    <Button kind="text" icon="mail-outline" label={label} busy={isStarting} onPress={askForCode} />
  );
}
