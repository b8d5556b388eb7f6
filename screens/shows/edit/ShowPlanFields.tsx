import type { ReactElement } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { Fill, Row } from '../../../components/layout/containers';
import { Caption, RowTitle } from '../../../components/text';
import { formatClockTime } from '../../../formatters/dates';
import { formatAgreedPay } from '../../../formatters/lineup';
import { formatInstrument, joinDetails } from '../../../formatters/text';
import type { ShowPlan } from '../../../model/shows/showPlan';

const CONTACT_HINT =
  'After you save, open the lineup to send a link to anyone who isn’t on Gigtill.';

interface RowProps {
  title: string;
  subtitle: string;
  onRemove(): void;
}

function PlanRow({ title, subtitle, onRemove }: RowProps): ReactElement {
  return (
    <Row>
      <Fill>
        <RowTitle>{title}</RowTitle>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Fill>
      <IconButton icon="close" label={`Remove ${title}`} onPress={onRemove} />
    </Row>
  );
}

interface Props {
  plan: ShowPlan;
  onChange(plan: ShowPlan): void;
}

/** The invitations and itinerary items that saving a new show also creates. */
export function ShowPlanFields({ plan, onChange }: Props): ReactElement {
  const { invitations, itineraryItems } = plan;
  const hasContacts = invitations.some(({ player }) => player.userId === null);
  return (
    <>
      {invitations.length > 0 && (
        <FieldFrame
          label="Invite"
          hint={hasContacts ? CONTACT_HINT : undefined}
        >
          {invitations.map(invitation => (
            <PlanRow
              key={invitation.player.id}
              title={invitation.player.name}
              subtitle={joinDetails(
                invitation.isNewContact && 'New contact',
                formatInstrument(invitation.terms.instrument),
                formatAgreedPay(invitation.terms),
              )}
              onRemove={() =>
                onChange({
                  ...plan,
                  invitations: invitations.filter(
                    other => other !== invitation,
                  ),
                })
              }
            />
          ))}
        </FieldFrame>
      )}
      {itineraryItems.length > 0 && (
        <FieldFrame label="Itinerary">
          {itineraryItems.map((item, index) => (
            <PlanRow
              key={index}
              title={item.label}
              subtitle={formatClockTime(item.time)}
              onRemove={() =>
                onChange({
                  ...plan,
                  itineraryItems: itineraryItems.filter(
                    other => other !== item,
                  ),
                })
              }
            />
          ))}
        </FieldFrame>
      )}
    </>
  );
}
