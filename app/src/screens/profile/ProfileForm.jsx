import {CATEGORIES} from '@local-plans/core/choices';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CategoryChip} from '../../components/CategoryChip';
import {ChipGroup} from '../../components/ChipGroup';
import {Field} from '../../components/Field';
import {FieldFrame} from '../../components/FieldFrame';
import {AuthPage} from '../auth/AuthPage';
import {CityField} from './CityField';
import {PhotoButton} from './PhotoButton';

/** The page on which a profile is first set up and later edited. `action` labels its button. */
export function ProfileForm({form, action, banner, corner, aboveAction, belowAction}) {
  const {t} = useTranslation();
  const {uploading} = form;
  const photoError = form.errorOf('photoUrl');

  // The city's suggestions open below it, where the keyboard would hide them.
  const scroller = useRef(null);
  const isTypingCity = useRef(false);
  const revealSuggestions = () => isTypingCity.current && scroller.current.scrollToEnd();

  return (
    <AuthPage
      title={t('profile.form.title')}
      hint={t('profile.form.hint')}
      corner={corner}
      aside={<PhotoButton form={form} />}
      scroll={{ref: scroller, onContentSizeChange: revealSuggestions}}
      footer={
        <>
          {aboveAction}
          <Button
            label={
              uploading
                ? t('profile.photo.uploading', {percent: Math.round(uploading.progress * 100)})
                : action
            }
            busy={form.isSubmitting || Boolean(uploading)}
            onPress={form.submit}
          />
          {uploading ? (
            <Button kind="text" label={t('common.stopUpload')} onPress={uploading.stop} />
          ) : (
            belowAction
          )}
        </>
      }>
      {banner}
      {photoError && <FieldFrame error={photoError} />}
      <Field
        label={t('profile.form.name')}
        autoFocus={!form.values.displayName}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.field('displayName', {next: 'homeCity'})}
      />
      <ChipGroup
        label={t('profile.form.interests')}
        aside={t('profile.form.atLeastOne')}
        error={form.errorOf('interests')}>
        {CATEGORIES.map(category => (
          <CategoryChip
            key={category}
            category={category}
            on={form.values.interests.includes(category)}
            onPress={() => form.toggleInterest(category)}
          />
        ))}
      </ChipGroup>
      <CityField form={form} onFocusChange={isFocused => (isTypingCity.current = isFocused)} />
    </AuthPage>
  );
}
