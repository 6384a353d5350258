import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {colors, radius, space} from '../../theme';
import {wordDay} from '../../utils/wording';
import {Bubble} from './Bubble';
import {Byline} from './Byline';
import {SendFailure} from './SendFailure';

export function MessageRow({row, now, onOptions, onRetry, onDiscard}) {
  const {message, isMine, day, opensRun} = row;

  return (
    <View style={[styles.row, isMine && styles.mine, isMine && opensRun && styles.apart]}>
      {day && (
        <Text variant="tiny" color="muted" style={styles.day}>
          {wordDay(day, now)}
        </Text>
      )}
      {opensRun && !isMine && <Byline author={message.author} />}
      <Bubble message={message} isMine={isMine} onOptions={onOptions} />
      {message.failure && (
        <SendFailure code={message.failure} onRetry={onRetry} onDiscard={onDiscard} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', paddingTop: space.xs},
  mine: {alignItems: 'flex-end'},
  apart: {paddingTop: space.ms},
  day: {
    alignSelf: 'center',
    overflow: 'hidden',
    marginVertical: space.sm,
    paddingHorizontal: space.ms,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.divider,
  },
});
