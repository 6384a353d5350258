import {isPlanOver} from '@local-plans/core/planRules';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useConfirm} from '../../components/ConfirmHost';
import {MoreButton} from '../../components/MoreButton';
import {useCancelPlanMutation} from '../../store/plansApi';
import {selectUser} from '../../store/session';
import {useSafety} from '../moderation/SafetyHost';
import {SharePlan} from './SharePlan';
import {wordTitle} from './signUpState';
import {usePhase} from './usePhase';

/** The end of the top bar: Share, and a menu with Edit and Cancel, or with Report. */
export function PlanMenu({plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {report} = useSafety();
  const {now} = usePhase(plan);
  const [cancelPlan] = useCancelPlanMutation();
  const isMine = useSelector(selectUser)?.id === plan.organizerId;
  const {id} = plan;

  async function cancel() {
    const question = t('plans.cancel', {returnObjects: true});
    if (await confirm({...question, destructive: true})) cancelPlan({id});
  }

  const organizing = [
    {
      label: t('plans.editPlan'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('PlanForm', {id}),
    },
    {
      label: t('plans.cancel.action'),
      icon: 'close-circle-outline',
      destructive: true,
      onPress: cancel,
    },
  ];
  const reporting = [
    {
      label: t('plans.report'),
      icon: 'flag-outline',
      onPress: () => report({targetType: 'plan', targetId: id}),
    },
  ];
  const hasMenu = isMine ? !isPlanOver(plan, now) : !plan.restricted && !plan.removedByModerator;

  return (
    <>
      {plan.shareUrl && !plan.removedByModerator && <SharePlan plan={plan} />}
      {hasMenu && (
        <MoreButton
          kind="glass"
          label={t('common.more')}
          title={wordTitle(plan)}
          options={isMine ? organizing : reporting}
        />
      )}
    </>
  );
}
