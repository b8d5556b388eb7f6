import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { WalkthroughContext } from '../../contexts/learn/WalkthroughContext';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../theme/metrics';
import { IconButton } from '../buttons/IconButton';
import { WalkthroughBanner } from '../learn/WalkthroughBanner';
import { Title } from '../text';
import { Fill } from './containers';

const Panel = styled.View<{ $topInset: number }>`
  background-color: ${({ theme }) => theme.colors.surface};
  padding-top: ${({ $topInset }) => $topInset}px;
`;

const TitleRow = styled.View`
  flex-direction: row;
  align-items: center;
  padding: ${SPACING.small}px;
`;

const Corner = styled.View`
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${MIN_TOUCH_SIZE}px;
`;

const PanelContent = styled.View`
  padding: 0px ${SPACING.medium}px 12px;
  gap: 12px;
`;

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label="Back"
      onPress={() => navigation.goBack()}
    />
  );
}

interface Props {
  title: string;
  /** Defaults to a Back button. Pass null for none. */
  left?: ReactNode;
  right?: ReactNode;
  /** A toolbar or summary below the title. */
  children?: ReactNode;
}

export function HeaderPanel({
  title,
  left = <BackButton />,
  right,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const walkthroughRun = useContext(WalkthroughContext);
  return (
    <Panel $topInset={insets.top}>
      {walkthroughRun && <WalkthroughBanner run={walkthroughRun} />}
      <TitleRow>
        <Corner>{left}</Corner>
        <Fill>
          <Title
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Title>
        </Fill>
        <Corner>{right}</Corner>
      </TitleRow>
      {children ? <PanelContent>{children}</PanelContent> : null}
    </Panel>
  );
}
