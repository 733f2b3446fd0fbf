import { useTranslation } from 'react-i18next';
import type { Resource } from '../hooks/types';
import { describeFailure } from './describeFailure';
import { Notice } from './Notice';
import { OfflineBar } from './OfflineBar';
import { useRecoveryAction } from './useRecoveryAction';

/** Says why the data on screen may be stale. Renders nothing unless there is both data and a failure. */
export const ResourceNotice = ({
  resource,
}: {
  resource: Resource<unknown>;
}) => {
  const { data, failure, updatedAt, reload } = resource;
  const { t } = useTranslation();
  const action = useRecoveryAction(failure, reload);

  if (data === undefined || failure === null) {
    return null;
  }
  if (failure.kind === 'offline') {
    return <OfflineBar updatedAt={updatedAt} />;
  }
  const { icon, title } = describeFailure(failure, t);
  return <Notice icon={icon} message={title} action={action} />;
};
