import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { object } from 'yup';
import {
  activationCodeField,
  normalizeActivationCode,
} from '../../contract/landline';
import { useAction } from './useAction';
import { useServices } from './useServices';

const resolver = yupResolver(object({ code: activationCodeField() }));

const inGroups = (typed: string) =>
  normalizeActivationCode(typed)
    .match(/.{1,4}/gsu)
    ?.join('-') ?? '';

const isCorrectionInside = (before: string, after: string) =>
  Math.abs(after.length - before.length) <= 1 &&
  !after.startsWith(before) &&
  !before.startsWith(after);

export type LandlineCode = ReturnType<typeof useLandlineCode>;

export function useLandlineCode() {
  const { landline } = useServices();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { code: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const send = useAction(landline.submitCode);
  return {
    ref: field.ref,
    value: field.value,
    entered: [...normalizeActivationCode(field.value)].length,
    error: fieldState.error?.message,
    // Regrouping throws the caret to the end, so a correction waits for `tidy`.
    change: (typed: string) =>
      field.onChange(
        isCorrectionInside(field.value, typed) ? typed : inGroups(typed),
      ),
    tidy: () => field.onChange(inGroups(field.value)),
    submit: handleSubmit(({ code }) => {
      field.onChange(inGroups(code));
      send.mutate(code);
    }),
  };
}
