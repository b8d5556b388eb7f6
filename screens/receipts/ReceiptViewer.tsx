import { useState, type ReactElement } from 'react';
import { ScrollView, type LayoutRectangle } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../components/buttons/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { ModalScreen } from '../../components/layout/ModalScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';

const ZOOMED_SCALE = 2.5;

const Photo = styled.Image<{ $width: number; $height: number }>`
  width: ${({ $width }) => $width}px;
  height: ${({ $height }) => $height}px;
`;

interface Props {
  uri: string;
  onClose(): void;
}

/** A receipt at full screen. Zoomed in, it scrolls in both directions. */
export function ReceiptViewer({ uri, onClose }: Props): ReactElement {
  const [viewport, setViewport] = useState<
    Pick<LayoutRectangle, 'width' | 'height'>
  >({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = isZoomed ? ZOOMED_SCALE : 1;
  return (
    <ModalScreen title="Receipt" onClose={onClose}>
      <ScrollContent onLayout={event => setViewport(event.nativeEvent.layout)}>
        <ScrollView horizontal>
          <Photo
            accessible
            aria-label="Receipt photo"
            source={{ uri }}
            resizeMode="contain"
            $width={viewport.width * scale}
            $height={viewport.height * scale}
          />
        </ScrollView>
      </ScrollContent>
      <ActionBar>
        <Button
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </ActionBar>
    </ModalScreen>
  );
}
