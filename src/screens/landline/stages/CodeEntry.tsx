import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Drawing } from '../../../components/drawings/Drawing';
import { Field } from '../../../components/Field';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import type { LandlineCode } from '../../../hooks/useLandlineCode';
import { useTranslation } from '../../../i18n/useTranslation';
import { MONOSPACE, SupportButton } from '../parts';
import { StageCard, type StageProps } from '../StageCard';

interface Props extends StageProps<'code'> {
  code: LandlineCode;
  onSkip(): void;
}

export function CodeEntry({ refusal: latest, code, onSkip }: Props) {
  const { t } = useTranslation();
  // A landline may have been ordered since that refusal.
  const [hasNewCode, setHasNewCode] = useState(false);
  const refusal = hasNewCode ? null : latest;
  if (refusal?.reason === 'no_phone_service') {
    return (
      <StageCard
        icon="phone-off-outline"
        tone="neutral"
        title={t('landline.refusal.no_phone_service.title')}
        text={t('landline.refusal.no_phone_service.text')}
      >
        <Button
          label={t('landline.refusal.no_phone_service.action')}
          onPress={onSkip}
        />
        <SupportButton kind="outlined" />
        <Button
          kind="plain"
          label={t('landline.refusal.no_phone_service.newCode')}
          onPress={() => setHasNewCode(true)}
        />
      </StageCard>
    );
  }
  return (
    <StageCard
      icon="phone-plus-outline"
      title={t('landline.code.title')}
      text={t('landline.code.text')}
    >
      {!refusal && <Drawing name="contract_letter" />}
      <Field
        ref={code.ref}
        label={t('landline.code.label')}
        placeholder={t('landline.code.placeholder')}
        hint={
          code.entered === 0
            ? t('landline.code.hint')
            : t('landline.code.counted', { entered: code.entered })
        }
        error={code.error}
        value={code.value}
        onChangeText={code.change}
        onBlur={code.tidy}
        onSubmitEditing={() => code.submit()}
        // These keyboards neither suggest words nor learn the code.
        keyboardType={Platform.select({
          android: 'visible-password',
          ios: 'ascii-capable',
        })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="send"
        style={styles.code}
      />
      {refusal && (
        <Notice
          tone="fault"
          title={t(`landline.refusal.${refusal.reason}.title`)}
          text={t(`landline.refusal.${refusal.reason}.text`, {
            message: refusal.message,
          })}
        />
      )}
      <Column gap={8}>
        <Button label={t('landline.code.submit')} onPress={code.submit} />
        {refusal ? (
          <SupportButton kind="outlined" />
        ) : (
          <SupportButton kind="plain" label={t('landline.code.noLetter')} />
        )}
      </Column>
    </StageCard>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: MONOSPACE,
    fontSize: 20,
    letterSpacing: 1,
    textAlign: 'center',
  },
});
