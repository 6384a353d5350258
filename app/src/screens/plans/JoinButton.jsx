import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {useNow} from '../../hooks/useNow';
import {selectUser} from '../../store/session';
import {signUpStep} from './standing';
import {useSignUp} from './useSignUp';

// The button holds still this long, or the second half of a double tap on Join would press Leave.
const DOUBLE_TAP = 500;

/**
 * Join, Join waitlist or Leave, for a card or a full plan. It draws nothing for the organizer, for
 * someone who was removed, or once the plan is over. `leaveLook` adds props while it says Leave.
 */
export function JoinButton({plan, leaveLook = {kind: 'outline'}, ...button}) {
  const {t} = useTranslation();
  const user = useSelector(selectUser);
  const now = useNow({wakeAt: Date.parse(plan.endsAt)});
  const {join, leave} = useSignUp(plan);
  const isPressed = useRef(false);
  const [pressed, setPressed] = useState(null);

  const isBusy = pressed?.id === plan.id;
  const step = isBusy ? pressed.step : signUpStep(plan, user, now);
  if (!step) return null;

  async function press() {
    if (isPressed.current) return;
    isPressed.current = true;
    setPressed({id: plan.id, step});
    const pause = new Promise(resolve => setTimeout(resolve, DOUBLE_TAP));
    await Promise.all([step === 'leave' ? leave() : join(), pause]);
    isPressed.current = false;
    setPressed(null);
  }

  return (
    <Button
      label={t(`plans.step.${step}`)}
      busy={isBusy}
      onPress={press}
      {...button}
      {...(step === 'leave' && leaveLook)}
    />
  );
}
