import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, type StringSchema } from 'yup';
import { Button } from '../../components/Button';
import { FormField } from '../../components/Field';
import { useSingleMutation } from '../../hooks/useSingleMutation';
import { describeMeasurementError } from '../../services/optimize/errors';

interface Props {
  label: string;
  submitLabel: string;
  rule: StringSchema<string>;
  initialName?: string;
  placeholder?: string;
  /** In a dialog the field takes the focus, and the button is the main one. */
  inDialog?: boolean;
  onSave(name: string): Promise<unknown>;
}

export function NameForm(props: Props) {
  const { inDialog, initialName = '' } = props;
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: yupResolver(object({ name: props.rule })),
    defaultValues: { name: initialName },
  });
  const save = useSingleMutation(({ name }: { name: string }) =>
    props.onSave(name).then(
      () => reset(),
      error => setError('name', { message: describeMeasurementError(error) }),
    ),
  );
  const submit = handleSubmit(save.mutate);
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={props.label}
        placeholder={props.placeholder}
        autoFocus={inDialog}
        selectTextOnFocus={inDialog}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <Button
        kind={inDialog ? 'filled' : 'outlined'}
        label={props.submitLabel}
        busy={save.isPending}
        onPress={submit}
      />
    </>
  );
}
