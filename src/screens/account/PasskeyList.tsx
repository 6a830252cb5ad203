import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Passkey } from '../../../contract/passkeys';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Loading } from '../../components/EmptyState';
import { Fill, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { RoundButton } from '../../components/RoundButton';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { AddPasskey } from './AddPasskey';
import { StepFailure } from './StepCard';

export function PasskeyList() {
  const { t } = useTranslation();
  const { passkeys } = useServices().account;
  const list = useQuery({
    queryKey: ['passkeys'],
    queryFn: passkeys.list,
    // The next to sign in must not see this account's list.
    gcTime: 0,
  });

  if (list.isPending) {
    return <Loading text={t('account.passkeys.loading')} />;
  }
  if (list.isError) {
    return (
      <>
        <StepFailure error={list.error} />
        <Button
          kind="outlined"
          label={t('common.tryAgain')}
          busy={list.isFetching}
          onPress={list.refetch}
        />
      </>
    );
  }
  return (
    <>
      {list.data.length === 0 && (
        <AppText>{t('account.passkeys.none')}</AppText>
      )}
      {list.data.map(passkey => (
        <Entry key={passkey.id} passkey={passkey} onRemoved={list.refetch} />
      ))}
      {passkeys.isSupported() ? (
        // Its last notice is out of date once the list has changed.
        <AddPasskey key={list.data.length} />
      ) : (
        <Notice text={t('account.passkeys.failures.unsupported')} />
      )}
    </>
  );
}

interface EntryProps {
  passkey: Passkey;
  onRemoved(): Promise<unknown>;
}

/** Asks in place, since the list is itself in a dialog. */
function Entry({ passkey: { id, name, createdAt }, onRemoved }: EntryProps) {
  const { t } = useTranslation();
  const { passkeys } = useServices().account;
  const [asking, setAsking] = useState(false);
  const remove = useMutation({
    mutationFn: () => passkeys.remove(id),
    onSuccess: () => onRemoved(),
  });
  return (
    <>
      <Row>
        <Fill>
          <AppText strong>{name}</AppText>
          <AppText size="small" tone="secondary">
            {t('account.passkeys.addedOn', { date: formatDate(createdAt) })}
          </AppText>
        </Fill>
        <RoundButton
          icon="delete-outline"
          tone="fault"
          label={t('account.passkeys.remove', { name })}
          onPress={() => setAsking(true)}
        />
      </Row>
      {asking && (
        <Notice tone="warning" text={t('account.passkeys.removeText')}>
          <StepFailure error={remove.error} />
          <Button
            kind="danger"
            label={t('account.passkeys.removeConfirm')}
            busy={remove.isPending}
            onPress={remove.mutate}
          />
          <Button
            kind="plain"
            label={t('account.passkeys.keep')}
            onPress={() => setAsking(false)}
          />
        </Notice>
      )}
    </>
  );
}
