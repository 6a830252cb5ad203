import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { GuestSupport } from './GuestSupport';
import { NewCaseForm } from './NewCaseForm';

export function ContactSupportScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'ContactSupport'>) {
  const account = useObserved(useServices().account.current);
  return account?.customerNumber ? (
    <NewCaseForm
      key={account.id}
      context={params}
      onOpened={caseId => navigation.replace('Case', { caseId })}
    />
  ) : (
    <GuestSupport notes={params.notes} />
  );
}
