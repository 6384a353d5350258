import {useTranslation} from 'react-i18next';
import {Header} from '../../../components/Header';
import {Page} from '../../../components/Page';
import {EditPlan} from './EditPlan';
import {NewPlan} from './NewPlan';
import {RepeatPlan} from './RepeatPlan';

/** Takes `{id}` to edit a plan, `{repeatOf}` to repeat one, or at most `{communityId}` for a new one. */
export function PlanForm({route}) {
  const {t} = useTranslation();
  const {id, repeatOf, communityId} = route.params ?? {};

  function choose() {
    if (id) return ['plans.editPlan', <EditPlan key={id} id={id} />];
    if (repeatOf) return ['planForm.repeatTitle', <RepeatPlan key={repeatOf} id={repeatOf} />];
    return ['planForm.newTitle', <NewPlan key="new" communityId={communityId} />];
  }

  const [title, form] = choose();
  return (
    <Page ground="white">
      <Header title={t(title)} />
      {form}
    </Page>
  );
}
