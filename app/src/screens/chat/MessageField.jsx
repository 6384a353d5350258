import {LIMITS} from '@local-plans/core/limits';
import {groupThousands} from '@local-plans/core/money';
import {messageSchema} from '@local-plans/core/schemas/chat';
import {validate} from '@local-plans/core/schemas/validate';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {FieldProblem} from '../../components/FieldProblem';
import {RoundButton} from '../../components/RoundButton';
import {Text} from '../../components/Text';
import {useBottomSpace} from '../../hooks/useBottomSpace';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFieldInput} from '../../hooks/useFieldInput';
import {colors, sizes, space, typography} from '../../theme';

export function MessageField({disabled, onSend}) {
  const {t} = useTranslation();
  const input = useRef(null);
  const paddingBottom = useBottomSpace() + space.sm;
  const [text, setText] = useState('');

  const {value, fields} = validate(messageSchema, {text});
  const isEmpty = fields?.text === 'required';
  const problem = isEmpty ? undefined : fields?.text;
  const {errorId, inputProps} = useFieldInput({label: t('chat.message'), error: problem});
  useDiscardGuard({isDirty: !isEmpty && !disabled});

  function send() {
    onSend(value.text);
    setText('');
    input.current.focus();
  }

  return (
    <View style={[styles.bar, {paddingBottom}]}>
      {disabled && text !== '' && (
        <Text variant="chip" color="muted" align="center">
          {t('chat.readOnly')}
        </Text>
      )}
      {problem && (
        <FieldProblem
          id={errorId}
          text={t(`fields.${problem}`, {max: groupThousands(LIMITS.message.max)})}
        />
      )}
      <View style={styles.row}>
        <TextInput
          ref={input}
          multiline
          {...inputProps}
          aria-disabled={disabled}
          // Phones read `editable`, and browsers `disabled`.
          editable={!disabled}
          disabled={disabled}
          placeholder={t(disabled ? 'chat.readOnly' : 'chat.placeholder')}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={setText}
          style={[styles.input, problem && styles.wrong, disabled && styles.shut]}
        />
        <RoundButton
          kind="solid"
          icon="send"
          label={t('chat.send')}
          disabled={disabled || !value}
          onPress={send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.ms,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.white,
  },
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: space.sm},
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    maxHeight: 128,
    paddingHorizontal: space.md,
    paddingVertical: 11,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 25,
    outlineColor: colors.primary,
    color: colors.text,
    backgroundColor: colors.page,
  },
  wrong: {borderColor: colors.error},
  shut: {borderColor: colors.divider},
});
