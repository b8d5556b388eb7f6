import { useEffect, useReducer, type ReactElement } from 'react';
import type { FakeServices } from '../fakes/createFakeServices';
import type { ControllableFake, FakeControl } from '../fakes/FakeControl';
import { SharedDocumentList } from './SharedDocumentList';
import { TestLoginList } from './TestLoginList';

const REFRESH_INTERVAL_MS = 500;

function Control({
  control,
  onChange,
}: {
  control: FakeControl;
  onChange(): void;
}): ReactElement {
  switch (control.kind) {
    case 'choice':
      return (
        <label>
          {control.label}
          <select
            name={control.label}
            value={control.getValue()}
            onChange={event => {
              control.setValue(event.target.value);
              onChange();
            }}
          >
            {control.options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      );
    case 'action':
      return (
        <button name={control.label} onClick={control.runAction}>
          {control.label}
        </button>
      );
    case 'input':
      return (
        <form
          action={formData =>
            control.submitText(String(formData.get(control.label)))
          }
        >
          <label>
            {control.label}
            <input name={control.label} placeholder="Type, then Enter" />
          </label>
        </form>
      );
    case 'log':
      return (
        <details data-label={control.label}>
          <summary>
            {control.label} ({control.listLines().length})
          </summary>
          {control.listLines().map((line, index) => (
            <p key={index}>{line}</p>
          ))}
        </details>
      );
  }
}

/** The panel beside the phone frame. It lists the controls of every fake, and the test logins. */
export function ControlPanel({
  services,
}: {
  services: FakeServices;
}): ReactElement {
  const [, refreshPanel] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  useEffect(() => {
    const interval = setInterval(() => {
      if (document.getElementById('panel')?.checkVisibility()) {
        refreshPanel();
      }
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  const controls = Object.values(services).flatMap(
    service => (service as Partial<ControllableFake>).controls ?? [],
  );
  const renderControls = (...kinds: FakeControl['kind'][]): ReactElement[] =>
    controls
      .filter(control => kinds.includes(control.kind))
      .map(control => (
        <Control
          key={control.label}
          control={control}
          onChange={refreshPanel}
        />
      ));

  return (
    <>
      <section>
        <h1>Gigtill preview</h1>
        <p>
          The real app and server, on a fake phone. Mail is printed in the
          terminal. A private window is a second phone.
        </p>
      </section>
      <section>
        <h2>Test logins</h2>
        <TestLoginList />
      </section>
      <section>
        <h2>Phone state</h2>
        {renderControls('choice')}
      </section>
      <section>
        <h2>Events</h2>
        {renderControls('input', 'action')}
      </section>
      <section>
        <h2>Output</h2>
        {renderControls('log')}
        <SharedDocumentList documents={services.sharing.sharedDocuments} />
      </section>
    </>
  );
}
