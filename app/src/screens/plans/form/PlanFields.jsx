import {CATEGORIES} from '@local-plans/core/choices';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {CategoryChip} from '../../../components/CategoryChip';
import {ChipGroup} from '../../../components/ChipGroup';
import {Field} from '../../../components/Field';
import {Scroll} from '../../../components/Scroll';
import {useBottomSpace} from '../../../hooks/useBottomSpace';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useForm} from '../../../hooks/useForm';
import {now} from '../../../services/time';
import {colors, space} from '../../../theme';
import {CommunityField} from './CommunityField';
import {PlaceField} from './PlaceField';
import {draftProblems, draftSchema, fieldsOf} from './planDraft';
import {TimeFields} from './TimeFields';

/** The form itself. A new plan has `communities` to choose from, and an edited one is `saved`. */
export function PlanFields({draft, communities, saved, action, onSave, onSaved}) {
  const {t} = useTranslation();
  const paddingBottom = useBottomSpace() + space.ms;
  const form = useForm({
    schema: draftSchema,
    initialValues: draft,
    check: values => draftProblems(values, now(), saved),
    onSubmit: cleaned => onSave(fieldsOf(cleaned)),
    onSaved,
  });
  useDiscardGuard(form);

  return (
    <>
      <Scroll contentStyle={styles.content}>
        <Field
          label={t('planForm.title')}
          placeholder={t('planForm.titleExample')}
          {...form.field('title')}
          onSubmitEditing={({currentTarget}) => currentTarget.blur()}
        />
        {communities && <CommunityField form={form} communities={communities} />}
        <PlaceField form={form} />
        <TimeFields form={form} saved={saved} />
        <View style={styles.pair}>
          <Field
            label={t('planForm.capacity')}
            placeholder={t('planForm.unlimited')}
            inputMode="numeric"
            style={styles.half}
            {...form.field('capacity', {next: 'pricePyg'})}
          />
          <Field
            label={t('planForm.price')}
            placeholder={t('common.free')}
            // A keypad of digits alone could not type "50 mil".
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            style={styles.half}
            {...form.field('pricePyg', {next: 'description'})}
          />
        </View>
        <Field
          multiline
          label={t('planForm.description')}
          aside={t('common.optional')}
          placeholder={t('planForm.descriptionExample')}
          {...form.field('description')}
        />
        <ChipGroup label={t('planForm.category')}>
          {CATEGORIES.map(category => (
            <CategoryChip
              key={category}
              category={category}
              on={form.values.category === category}
              onPress={() => form.set('category', category)}
            />
          ))}
        </ChipGroup>
      </Scroll>
      <View style={[styles.footer, {paddingBottom}]}>
        <Button label={action} busy={form.isSubmitting} onPress={form.submit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: space.lg},
  pair: {flexDirection: 'row', gap: space.ms},
  half: {flex: 1},
  footer: {
    paddingTop: space.ms,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
