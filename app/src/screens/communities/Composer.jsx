import {LIMITS} from '@local-plans/core/limits';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {FieldFrame} from '../../components/FieldFrame';
import {Header} from '../../components/Header';
import {Page} from '../../components/Page';
import {Scroll} from '../../components/Scroll';
import {useCommunityQuery} from '../../store/communitiesApi';
import {space} from '../../theme';
import {AttachedPhoto} from './AttachedPhoto';
import {useComposer} from './useComposer';

const {max} = LIMITS.postImages;

export function Composer({route}) {
  const {t} = useTranslation();
  const {communityId} = route.params;
  const {currentData: community} = useCommunityQuery(communityId);
  const {form, imageUrls, detach, pick, uploading} = useComposer(communityId);

  return (
    <Page ground="white">
      <Header title={t('posts.new')} subtitle={community?.name} />
      <Scroll>
        <Field label={t('posts.text')} multiline autoFocus {...form.field('text')} />
        <FieldFrame
          label={t('posts.images')}
          aside={t('posts.upTo', {max})}
          error={form.errorOf('imageUrls')}>
          <View style={styles.grid}>
            {imageUrls.map((url, index) => (
              <AttachedPhoto
                key={url}
                url={url}
                removeLabel={t('posts.removeImage', {number: index + 1})}
                onRemove={() => detach(url)}
                style={styles.image}
              />
            ))}
            {uploading && <AttachedPhoto uploading={uploading} style={styles.image} />}
          </View>
          {imageUrls.length < max && (
            <Button
              kind="outline"
              small
              icon="image-outline"
              label={t('posts.addImages')}
              busy={Boolean(uploading)}
              onPress={() => pick(max - imageUrls.length)}
            />
          )}
        </FieldFrame>
        <Button
          label={t('posts.publish')}
          busy={form.isSubmitting}
          disabled={Boolean(uploading)}
          onPress={form.submit}
        />
      </Scroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.sm},
  image: {width: '49%', aspectRatio: 4 / 3},
});
