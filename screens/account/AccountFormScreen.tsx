import type { ReactElement, ReactNode } from 'react';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { PaddedStack } from '../../components/layout/containers';
import { FooterMessages } from '../../components/layout/FooterMessages';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';

interface Props {
  title: string;
  /** The server's refusal. It sits above `footer`, so it is in view wherever the form is scrolled. */
  errorMessage: string | null;
  /** An ActionBar. */
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of a form that goes straight to the server. */
export function AccountFormScreen({
  title,
  errorMessage,
  footer,
  children,
}: Props): ReactElement {
  return (
    <Screen>
      <HeaderPanel title={title} />
      <ScrollContent>
        <PaddedStack>{children}</PaddedStack>
      </ScrollContent>
      {errorMessage && (
        <FooterMessages>
          <StatusMessage tone="error" title={errorMessage} />
        </FooterMessages>
      )}
      {footer}
    </Screen>
  );
}
