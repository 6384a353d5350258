import {isPlanOver, seatsLeft} from '@local-plans/core/planRules';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {RoundButton} from '../../components/RoundButton';
import {Text} from '../../components/Text';
import {now} from '../../services/time';
import {toast} from '../../services/toasts';
import {useSaveProfileMutation} from '../../store/accountApi';
import {selectWaitingLink} from '../../store/device';
import {useJoinPlanMutation} from '../../store/plansApi';
import {profileDrafted, selectProfileDraft, selectSignInOutcome} from '../../store/registration';
import {selectUser} from '../../store/session';
import {ProfileForm} from '../profile/ProfileForm';
import {homeAt, useProfileForm} from '../profile/useProfileForm';
import {useSignOut} from '../profile/useSignOut';
import {PageLinks} from './PageLinks';
import {useWaitingPlan} from './WaitingPlan';

export function ProfileSetup() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {email} = useSelector(selectUser);
  const link = useSelector(selectWaitingLink);
  const isUnexpectedlyNew = useSelector(selectSignInOutcome)?.isUnexpectedlyNew;
  const plan = useWaitingPlan();
  const [joinPlan] = useJoinPlanMutation();
  const [saveProfile] = useSaveProfileMutation();
  const signOut = useSignOut();
  const canJoin = Boolean(plan) && !isPlanOver(plan, now());
  const skipsJoining = useRef(false);

  async function save(profile) {
    const result = await saveProfile({...profile, acceptsTerms: true});
    if (result.error?.fields?.photoUrl) {
      toast('info', t('profile.photo.lost'));
      return save({...profile, photoUrl: null});
    }
    if (result.data && canJoin && !skipsJoining.current) joinPlan({...plan, joinCommunity: true});
    return result;
  }

  const form = useProfileForm({
    draft: useSelector(selectProfileDraft),
    onSubmit: save,
    // An image that no record holds is deleted after a day, and setup can wait longer than that.
    onPhoto: photoUrl => saveProfile({photoUrl}),
  });

  const startFromPlan = useEffectEvent(() => {
    const {interests, homeCity} = form.values;
    form.merge({
      ...(!interests.length && {interests: [plan.category]}),
      ...(!homeCity && plan.city && homeAt(plan.city)),
    });
  });
  useEffect(() => {
    if (plan?.id) startFromPlan();
  }, [plan?.id]);

  async function onlySave() {
    skipsJoining.current = true;
    await form.submit();
    skipsJoining.current = false;
  }

  const joining = canJoin && (seatsLeft(plan) ? 'saveAndJoin' : 'saveAndWait');

  useEffect(() => {
    dispatch(profileDrafted(form.values));
  }, [dispatch, form.values]);

  return (
    <ProfileForm
      form={form}
      action={t(`profile.form.${joining || (link ? 'saveAndGoOn' : 'saveAndDiscover')}`)}
      banner={
        isUnexpectedlyNew && (
          <Banner
            tone="info"
            icon="person-add-outline"
            text={t('profile.form.newAccount', {email})}
          />
        )
      }
      aboveAction={
        <View>
          <Text variant="caption" color="muted" align="center">
            {t('profile.form.acceptance')}
          </Text>
          <PageLinks pages={['terms', 'privacy', 'safety']} />
        </View>
      }
      belowAction={
        canJoin && <Button kind="text" label={t('profile.form.onlySave')} onPress={onlySave} />
      }
      corner={
        <RoundButton icon="log-out-outline" label={t('profile.signOut.action')} onPress={signOut} />
      }
    />
  );
}
