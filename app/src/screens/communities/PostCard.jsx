import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {FoldedText} from '../../components/FoldedText';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {wordMoment} from '../../utils/wording';
import {PersonLink} from '../moderation/PersonLink';
import {PostImages} from './PostImages';
import {PostMenu} from './PostMenu';

export function PostCard({post, canRemove}) {
  const {t} = useTranslation();
  const now = useNow();
  if (post.removedByModerator) {
    return (
      <Card>
        <Text color="muted">{t('common.removedByModerator')}</Text>
      </Card>
    );
  }

  return (
    <Card role="article">
      <View style={styles.top}>
        <PersonLink
          person={post.author}
          source={{sourceType: 'post', sourceId: post.id}}
          caption={wordMoment(post.createdAt, now)}
        />
        <PostMenu post={post} canRemove={canRemove} />
      </View>
      <FoldedText selectable text={post.text} />
      {post.imageUrls.length > 0 && <PostImages urls={post.imageUrls} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {flexDirection: 'row', alignItems: 'center'},
});
