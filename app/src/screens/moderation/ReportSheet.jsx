import {REPORT_GROUNDS} from '@local-plans/core/choices';
import {reportSchema} from '@local-plans/core/schemas/moderation';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {FieldFrame} from '../../components/FieldFrame';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useForm} from '../../hooks/useForm';
import {toast} from '../../services/toasts';
import {useFileReportMutation} from '../../store/safetyApi';
import {ReasonRow} from './ReasonRow';

export function ReportSheet({target, visible, onClose}) {
  const {t} = useTranslation();
  const [fileReport] = useFileReportMutation();
  const form = useForm({
    schema: reportSchema,
    initialValues: {...target, reason: null, note: ''},
    async onSubmit(report) {
      const result = await fileReport(report);
      if (result.data) toast('success', t('safety.report.done'));
      return result;
    },
    onSaved: onClose,
  });

  return (
    <Sheet
      visible={visible}
      title={t(`safety.report.titles.${target.targetType}`)}
      onClose={onClose}
      footer={
        <Button label={t('safety.report.send')} busy={form.isSubmitting} onPress={form.submit} />
      }>
      <Text color="muted">{t('safety.report.hint')}</Text>
      <FieldFrame label={t('safety.report.reason')} error={form.errorOf('reason')}>
        {REPORT_GROUNDS.map(reason => (
          <ReasonRow
            key={reason}
            reason={reason}
            on={reason === form.values.reason}
            onPress={() => form.set('reason', reason)}
          />
        ))}
      </FieldFrame>
      <Field
        multiline
        label={t('safety.report.note')}
        aside={t('common.optional')}
        {...form.field('note')}
      />
    </Sheet>
  );
}
