import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../contexts/AppContext';
import { parseInvitationCode } from '../model/invitations/invitation';

/** Opens the invitation of an incoming link. The link only displays it: claiming takes a tap. */
export function useInvitationLinks(): void {
  const navigation = useNavigation();
  const { incomingLinks } = useServices();
  useEffect(
    () =>
      incomingLinks.subscribe(url => {
        const code = parseInvitationCode(url);
        if (code) {
          navigation.navigate('InvitationClaim', { code });
        }
      }),
    [incomingLinks, navigation],
  );
}
