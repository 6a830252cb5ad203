import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { routerSerialField } from '../../../contract/landline';
import { Button } from '../../components/Button';
import { FormField } from '../../components/Field';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';

interface Props {
  kind?: 'outlined' | 'plain';
  /** The router does not report its own serial. */
  serialNeeded?: boolean;
  labelSerial?: string;
}

const resolver = yupResolver(object({ serial: routerSerialField() }));

/** Asks for the serial first, if neither router nor label has given it. */
export function ByHandButton({ kind, serialNeeded, labelSerial }: Props) {
  const { t } = useTranslation();
  const { landline } = useServices();
  const [asking, setAsking] = useState(false);
  const { control, handleSubmit } = useForm({ resolver });
  if (!asking) {
    return (
      <Button
        kind={kind}
        label={t('landline.byHandOffer')}
        onPress={() =>
          serialNeeded && !labelSerial
            ? setAsking(true)
            : landline.setUpByHand(labelSerial)
        }
      />
    );
  }
  const submit = handleSubmit(({ serial }) => landline.setUpByHand(serial));
  return (
    <>
      <FormField
        autoFocus
        control={control}
        name="serial"
        label={t('landline.serial.label')}
        hint={t('landline.serial.hint')}
        icon="barcode"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
      <Button label={t('common.continue')} onPress={submit} />
    </>
  );
}
