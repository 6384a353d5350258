import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/ConfirmHost';
import {toast} from '../../services/toasts';
import {useResolveReportMutation} from '../../store/safetyApi';
import {space} from '../../theme';
import {wordName} from '../../utils/wording';
import {useConfirmDeparture} from './useConfirmDeparture';

const KINDS = {dismiss: 'outline', remove: 'solid', ban: 'danger'};

/** A button for each action that the server offers on this report. */
export function ReportActions({report, isCentral}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const confirmDeparture = useConfirmDeparture();
  const [resolveReport, {isLoading, originalArgs}] = useResolveReportMutation();

  function word(action, part) {
    const effect = action === 'ban' && isCentral ? 'suspend' : action;
    return t(`safety.${effect}.${part}`, {
      name: wordName(report.author),
      context: report.targetType,
    });
  }

  function ask(action) {
    if (action === 'dismiss') return true;
    const question = {
      title: word(action, 'title'),
      message: word(action, 'message'),
      action: word(action, 'action'),
    };
    if (action === 'remove') return confirm({...question, destructive: true});
    return confirmDeparture(`/reports/${report.id}`, {
      ...question,
      option: t('safety.removeContent'),
    });
  }

  async function resolve(action) {
    const answer = await ask(action);
    if (!answer) return;
    const {error} = await resolveReport({id: report.id, action, removeContent: answer.isTicked});
    if (!error) toast('success', word(action, 'done'));
  }

  return (
    <View style={styles.actions}>
      {report.actions.map(action => (
        <Button
          key={action}
          small
          kind={KINDS[action]}
          label={word(action, 'action')}
          busy={isLoading && originalArgs.action === action}
          disabled={isLoading && originalArgs.action !== action}
          onPress={() => resolve(action)}
          style={styles.action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  action: {flexGrow: 1},
});
