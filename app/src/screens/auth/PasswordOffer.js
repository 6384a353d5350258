import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useConfirm} from '../../components/ConfirmHost';
import {useAcceptPasswordMutation} from '../../store/accountApi';
import {outcomeChanged, selectSignInOutcome} from '../../store/registration';

/** Someone signed up with a password on an account that has none. This asks whether to set it. */
export function PasswordOffer() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [acceptPassword] = useAcceptPasswordMutation();
  const offer = useSelector(selectSignInOutcome)?.passwordOffer;

  async function ask() {
    if (!(await confirm({icon: 'key-outline', ...t('auth.offer', {returnObjects: true})}))) return;
    const {error} = await acceptPassword(offer);
    if (error?.code === 'offline') await ask();
  }

  const askOnce = useEffectEvent(() => {
    dispatch(outcomeChanged(null));
    ask();
  });
  useEffect(() => {
    if (offer) askOnce();
  }, [offer]);

  return null;
}
