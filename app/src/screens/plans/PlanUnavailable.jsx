import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {LoadFailure} from '../../components/LoadFailure';
import {Outcome} from '../../components/Outcome';

// A mangled link is refused as bad input.
const NO_SUCH_PLAN = [400, 404, 414];

/** Why there is no plan to show. Only the server's own word makes it "not found". */
export function PlanUnavailable({query}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      {NO_SUCH_PLAN.includes(query.error.status) ? (
        <Outcome
          icon="search-outline"
          title={t('refusals.plan_not_found')}
          hint={t('plans.notFoundHint')}
          action={{
            label: t('plans.toMap'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Map'}),
          }}
        />
      ) : (
        <LoadFailure query={query} />
      )}
    </Card>
  );
}
