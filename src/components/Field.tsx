import { memo, type Ref, useState } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTranslation } from '../i18n/useTranslation';
import { useLargeText, usePalette } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { useAnnouncement } from './screenReader';
import { Tappable } from './Tappable';

export interface FieldProps extends TextInputProps {
  label: string;
  /** The label is still read out. */
  hideLabel?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  secret?: boolean;
  /** Shows a count. Unlike `maxLength`, it never cuts pasted text. */
  countUpTo?: number;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps) {
  const { label, hideLabel, icon, hint, error, secret, countUpTo, ...input } =
    props;
  const { t } = useTranslation();
  const palette = usePalette();
  const largeText = useLargeText();
  const [revealed, setRevealed] = useState(false);
  const borderColor = error ? palette.fault.fill : palette.outline;
  const note = error ?? hint;
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap={6}>
      {!hideLabel && (
        <AppText size="small" strong>
          {label}
        </AppText>
      )}
      <Row
        gap={10}
        style={[styles.box, { borderColor, backgroundColor: palette.card }]}
      >
        {icon && !largeText && (
          <Icon name={icon} size={20} color={palette.secondaryText} />
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          placeholderTextColor={palette.secondaryText}
          keyboardAppearance={palette.dark ? 'dark' : 'light'}
          secureTextEntry={secret && !revealed}
          {...(secret && { autoCapitalize: 'none', autoCorrect: false })}
          {...input}
          style={[
            styles.input,
            countUpTo !== undefined && styles.long,
            { color: palette.text },
            input.style,
          ]}
        />
        {secret && (
          <Tappable
            aria-label={t(revealed ? 'common.hide' : 'common.show', { label })}
            onPress={() => setRevealed(!revealed)}
            style={styles.eye}
          >
            <Icon
              name={revealed ? 'eye-off-outline' : 'eye-outline'}
              color={palette.secondaryText}
            />
          </Tappable>
        )}
      </Row>
      {(note !== undefined || countUpTo !== undefined) && (
        <Row top>
          <AppText
            style={styles.note}
            size="caption"
            role={error ? 'alert' : undefined}
            tone={error ? 'fault' : 'secondary'}
          >
            {note}
          </AppText>
          {countUpTo !== undefined && (
            <AppText size="caption" tone="secondary">
              {`${input.value?.length ?? 0} / ${countUpTo}`}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}

function BoundField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: FieldProps & { control: Control<Values>; name: FieldPath<Values> }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

/** A Field bound to a form, which supplies its value and error. */
export const FormField = memo(BoundField) as typeof BoundField;

const styles = StyleSheet.create({
  box: { borderRadius: 12, borderWidth: 1, paddingHorizontal: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 12,
    paddingHorizontal: 0,
    fontSize: 16,
  },
  note: { flex: 1 },
  long: { minHeight: 120, textAlignVertical: 'top' },
  eye: { alignItems: 'center', justifyContent: 'center', marginRight: -10 },
});
