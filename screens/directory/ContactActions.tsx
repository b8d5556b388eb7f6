import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { Columns } from '../../components/layout/Columns';
import { useServices } from '../../contexts/AppContext';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import type { Contact } from '../../model/directory/contact';
import {
  buildEmailUrl,
  buildPhoneUrl,
} from '../../model/directory/contactUrls';

export function ContactActions({
  contact: { phone, email },
}: {
  contact: Contact;
}): ReactElement | null {
  const { links } = useServices();
  const { runAction, errorMessage } = useAsyncAction();
  const openUrl = (url: string): Promise<boolean> =>
    runAction(() => links.openUrl(url));
  if (phone === null && email === null) {
    return null;
  }
  return (
    <>
      <Columns>
        {phone !== null && (
          <Button
            label="Call"
            icon="phone-outline"
            onPress={() => openUrl(buildPhoneUrl(phone))}
          />
        )}
        {email !== null && (
          <Button
            label="Write"
            icon="email-outline"
            onPress={() => openUrl(buildEmailUrl(email))}
          />
        )}
      </Columns>
      {errorMessage && (
        <StatusMessage
          tone="warning"
          title="No app on this phone can open that."
        />
      )}
    </>
  );
}
