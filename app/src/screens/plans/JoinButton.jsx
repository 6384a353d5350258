import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {useNow} from '../../hooks/useNow';
import {selectUser} from '../../store/session';
import {signUpStep} from './signUpState';
import {useSignUp} from './useSignUp';

/**
 * Join, Join waitlist or Leave, for a card or a full plan. It draws nothing for the organizer, for
 * someone who was removed, or once the plan is over. `leaveLook` adds props while it says Leave.
 * Give it a new key for another plan.
 */
export function JoinButton({plan, leaveLook = {kind: 'outline'}, ...button}) {
  const {t} = useTranslation();
  const user = useSelector(selectUser);
  const now = useNow({wakeAt: Date.parse(plan.endsAt)});
  const {join, leave} = useSignUp(plan);
  const isPressed = useRef(false);
  const [pressedStep, setPressedStep] = useState(null);

  const step = pressedStep ?? signUpStep(plan, user, now);
  if (!step) return null;

  async function press() {
    if (isPressed.current) return;
    isPressed.current = true;
    setPressedStep(step);
    await (step === 'leave' ? leave() : join());
    isPressed.current = false;
    setPressedStep(null);
  }

  return (
    <Button
      label={t(`plans.step.${step}`)}
      busy={Boolean(pressedStep)}
      onPress={press}
      {...button}
      {...(step === 'leave' && leaveLook)}
    />
  );
}
