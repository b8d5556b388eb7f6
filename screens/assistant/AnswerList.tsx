import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { LinkButton } from '../../components/buttons/LinkButton';
import { FigureRow } from '../../components/feedback/LabeledValue';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { PaddedStack } from '../../components/layout/containers';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { EntryRow } from '../../components/money/EntryRow';
import { ShowRow } from '../../components/shows/ShowRow';
import { Caption } from '../../components/text';
import { useTables } from '../../contexts/AccountContext';
import type { AssistantResult } from '../../contexts/assistant/useAssistant';
import { formatMonth } from '../../formatters/dates';
import { formatCents } from '../../formatters/money';
import { formatCount } from '../../formatters/text';
import type {
  AnswerLink,
  ScreenLink,
} from '../../model/assistant/assistantReply';
import { getIsoMonth } from '../../model/common/isoDate';
import { SPACING } from '../../theme/metrics';

const Header = styled.View`
  padding: ${SPACING.medium}px ${SPACING.medium}px 0px;
`;

const AnswerBox = styled(PaddedStack)`
  gap: ${SPACING.small}px;
  border: 1px solid ${({ theme }) => theme.colors.accent};
`;

function ScreenLinkRow({ link }: { link: ScreenLink }): ReactElement {
  const navigation = useNavigation();
  const { title, subtitle, amountCents, target } = link;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      value={formatCents(amountCents)}
      onPress={() =>
        target.screen === 'Tax'
          ? navigation.navigate('Tax', { year: target.year })
          : navigation.navigate(target.screen)
      }
    />
  );
}

interface Props {
  answer: Extract<AssistantResult, { status: 'answered' }>;
  onClear(): void;
}

/** The figure, above the records that it comes from. */
export function AnswerList({ answer, onClear }: Props): ReactElement {
  const { title, figure, notes, links, omittedLinkCount, unsentCount } = answer;
  const tables = useTables('moneyEntry', 'show');
  useAnnouncement(`${title}: ${figure}`);

  const renderLink = (link: AnswerLink): ReactElement => {
    if (link.type === 'screen') {
      return <ScreenLinkRow link={link} />;
    }
    const record = tables[link.type].getById(link.id);
    if (!record) {
      return <></>;
    }
    return 'kind' in record ? (
      <EntryRow entry={record} />
    ) : (
      <ShowRow show={record} />
    );
  };
  const getSectionTitle = (link: AnswerLink): string => {
    const record =
      link.type === 'screen' ? undefined : tables[link.type].getById(link.id);
    return record ? formatMonth(getIsoMonth(record.date)) : '';
  };

  return (
    <VirtualList
      items={links}
      renderItem={renderLink}
      getSectionTitle={getSectionTitle}
      header={
        <Header>
          <AnswerBox>
            <FigureRow figures={[{ label: title, value: figure }]} />
            {notes.map(note => (
              <Caption key={note} $align="center">
                {note}
              </Caption>
            ))}
            {unsentCount > 0 && (
              <Caption $color="warning" $align="center">
                This leaves out {formatCount(unsentCount, 'change')} on this
                phone that couldn’t be sent yet.
              </Caption>
            )}
          </AnswerBox>
          <LinkButton label="Ask something else" onPress={onClear} />
        </Header>
      }
      footer={
        omittedLinkCount > 0 && (
          <PaddedStack>
            <Caption>
              The answer also counts{' '}
              {formatCount(omittedLinkCount, 'more record')}.
            </Caption>
          </PaddedStack>
        )
      }
    />
  );
}
