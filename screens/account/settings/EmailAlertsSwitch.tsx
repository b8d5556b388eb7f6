import type { ReactElement } from 'react';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { useAccount, useRecord } from '../../../contexts/AccountContext';
import { useSaveChanges } from '../../../contexts/useSaveChanges';
import { buildUpsert } from '../../../model/sync/change';

export function EmailAlertsSwitch(): ReactElement {
  const { userId } = useAccount();
  const user = useRecord('user', userId);
  const saveChanges = useSaveChanges();
  return (
    <SwitchRow
      label="Email alerts"
      hint="Fill requests and invitations go to your verified email while Gigtill is closed."
      value={user?.hasEmailAlerts ?? false}
      onChange={hasEmailAlerts =>
        saveChanges([buildUpsert('user', userId, { hasEmailAlerts })])
      }
    />
  );
}
