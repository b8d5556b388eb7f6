import type { ReactElement } from 'react';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';

export function TestLoginList(): ReactElement {
  return (
    <dl>
      {Object.values(TEST_LOGINS).map(({ email, description }) => (
        <div key={email}>
          <dt>{description}</dt>
          <dd>{email}</dd>
        </div>
      ))}
      <div>
        <dt>password</dt>
        <dd>{TEST_PASSWORD}</dd>
      </div>
    </dl>
  );
}
