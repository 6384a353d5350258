import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FoldedText} from '../../components/FoldedText';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {deviceClock} from '../../services/time';
import {colors, radius, sizes, space} from '../../theme';
import {wordName} from '../../utils/wording';

const TAIL = 5;

/** A message or a draft. A plain press opens its options too, for keyboards and screen readers. */
export function Bubble({message, isMine, onOptions}) {
  const {t} = useTranslation();
  const {status, failure, removedByModerator, createdAt} = message;
  const isStored = status === 'visible';
  const isDeleted = status === 'deleted';
  const isSentByMe = isMine && isStored;

  const name = isMine ? t('chat.you') : wordName(message.author);
  const absence = t(removedByModerator ? 'common.removedByModerator' : 'chat.deleted');
  const time = status || failure ? deviceClock.timeOf(Date.parse(createdAt)) : t('chat.sending');
  const style = [
    styles.bubble,
    isMine ? styles.mine : styles.theirs,
    isSentByMe && styles.sent,
    isDeleted && styles.deleted,
    failure && styles.failed,
  ];

  function frame(words, shownText) {
    const content = (
      <View style={styles.words}>
        {words}
        <Text variant="tiny" color={isSentByMe ? 'mutedOnNavy' : 'muted'} style={styles.time}>
          {time}
        </Text>
      </View>
    );
    if (!isStored) return <View style={style}>{content}</View>;
    return (
      <Tap
        aria-label={`${name}: ${shownText}, ${time}`}
        accessibilityHint={t('chat.optionsHint')}
        onPress={onOptions}
        onLongPress={onOptions}
        style={style}>
        {content}
      </Tap>
    );
  }

  const color = (isSentByMe && 'white') || (isDeleted ? 'muted' : 'text');
  return (
    <FoldedText
      isInButton={isStored}
      text={isDeleted ? absence : message.text}
      frame={frame}
      color={color}
      style={styles.text}
    />
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.xl,
  },
  mine: {borderBottomRightRadius: TAIL, backgroundColor: colors.tint},
  theirs: {borderTopLeftRadius: TAIL, backgroundColor: colors.white},
  sent: {borderColor: colors.primary, backgroundColor: colors.primary},
  deleted: {borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.clear},
  failed: {borderColor: colors.error, backgroundColor: colors.errorTint},
  words: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.sm},
  text: {maxWidth: '100%'},
  time: {marginLeft: 'auto'},
});
