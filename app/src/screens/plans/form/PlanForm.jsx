import {useTranslation} from 'react-i18next';
import {Header} from '../../../components/Header';
import {Page} from '../../../components/Page';
import {EditPlan} from './EditPlan';
import {NewPlan} from './NewPlan';

/** Takes `{id}` to edit a plan, and otherwise creates one, in `{communityId}` if that is given. */
export function PlanForm({route}) {
  const {t} = useTranslation();
  const {id, communityId} = route.params ?? {};
  return (
    <Page ground="white">
      <Header title={t(id ? 'plans.editPlan' : 'planForm.newTitle')} />
      {id ? <EditPlan key={id} id={id} /> : <NewPlan communityId={communityId} />}
    </Page>
  );
}
