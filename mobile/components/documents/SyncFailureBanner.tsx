import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSessionScope } from '@/lib/session-context';
import type { DocumentView } from '@/sync/outbox/document-view';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** The reason that a document did not sync, with the ways forward. */
export function SyncFailureBanner({ document }: { document: DocumentView }): ReactElement | null {
  const { t } = useTranslation();
  const { translateMessage } = useErrorMessage();
  const { outbox } = useSessionScope();
  const { runAction, errorMessage } = useAction((resolveFailure: (documentId: string) => Promise<void>) =>
    resolveFailure(document.id),
  );
  const { failure, activity } = document;
  if (!failure) return null;

  if (failure.code === 'record_deleted') {
    return (
      <Banner severity="warning" message={errorMessage ?? t('sync.deletedElsewhere')}>
        <Button
          variant="link"
          label={t('sync.saveAsNew')}
          onPress={() => runAction(outbox.restoreAsNewDocument)}
        />
      </Banner>
    );
  }
  if (failure.code === 'stale_update') {
    return (
      <Banner severity="warning" message={errorMessage ?? t('form.conflictMessage')}>
        <Button variant="link" label={t('form.keepMine')} onPress={() => runAction(outbox.retryDocument)} />
        <Button
          variant="link"
          label={t('form.loadTheirs')}
          onPress={() => runAction(outbox.acceptServerVersion)}
        />
      </Banner>
    );
  }

  const reason = failure.code === 'offline' ? t('sync.connectionLost') : translateMessage(failure.message);
  return (
    <Banner
      severity="error"
      message={
        errorMessage ??
        (activity?.kind === 'retrying' ? `${reason} ${t('sync.retriesAutomatically')}` : reason)
      }
    >
      <Button
        variant="link"
        icon={RotateCw}
        label={t('common.retry')}
        onPress={() => runAction(outbox.retryDocument)}
      />
    </Banner>
  );
}
