import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { normalizePostcode, postcodeField } from '../../../contract/outage';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/Field';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';

const resolver = yupResolver(object({ postcode: postcodeField() }));

export function PostcodeCard({ onSaved }: { onSaved(): void }) {
  const { t } = useTranslation();
  const { analysis } = useServices();
  const { control, handleSubmit } = useForm({ resolver });
  const save = useAction((postcode: string) =>
    analysis.postcode.set(normalizePostcode(postcode)).then(onSaved),
  );
  const submit = handleSubmit(({ postcode }) => save.mutate(postcode));
  return (
    <Card title={t('analysis.postcode.title')}>
      <AppText size="small" tone="secondary">
        {t('analysis.postcode.text')}
      </AppText>
      <FormField
        control={control}
        name="postcode"
        label={t('analysis.postcode.label')}
        icon="map-marker-outline"
        autoComplete="postal-code"
        autoCapitalize="characters"
        onSubmitEditing={submit}
      />
      <Button label={t('analysis.postcode.submit')} onPress={submit} />
    </Card>
  );
}
