import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { useTranslation } from '../../i18n/useTranslation';
import { nameField } from '../../services/optimize/sessions';
import { NameForm } from './NameForm';

interface Question<Result> {
  title: string;
  submitLabel: string;
  initialName: string;
  save(name: string): Promise<Result>;
}

/** Asks for a session's name, and stays open until it is saved or cancelled. */
export function useNameDialog() {
  const { t } = useTranslation();
  const showDialog = useDialog();
  return <Result,>({ title, save, ...form }: Question<Result>) =>
    showDialog<Result>(title, close => (
      <>
        <NameForm
          {...form}
          inDialog
          label={t('optimize.sessions.name')}
          rule={nameField()}
          onSave={name => save(name).then(close)}
        />
        <Button kind="plain" label={t('common.cancel')} onPress={close} />
      </>
    ));
}
