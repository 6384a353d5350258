import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/ConfirmHost';
import {useLookUpMutation} from '../../store/safetyApi';

/**
 * Gives `confirmDeparture(path, question)`, for a leave, a ban, a suspension or a deletion. It is like
 * `confirm`, and also says what the server counts at `path` as following from it.
 */
export function useConfirmDeparture() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [lookUp] = useLookUpMutation();

  return async (path, question) => {
    const {data: counts} = await lookUp(`${path}/departure`);
    if (!counts) return false;
    const effects = Object.entries(counts).flatMap(([name, count]) =>
      count ? t(`safety.effects.${name}`, {count}) : [],
    );
    return confirm({...question, destructive: true, warning: effects.join('\n')});
  };
}
