import { useState } from 'react';
import { Image, ScrollView, useWindowDimensions } from 'react-native';
import { useGetDocumentImageQuery } from '../../store/api/verification';
import { SPACE } from '../../theme';
import { toJpegDataUrl } from '../../utils/images';
import { DOCUMENT_LABELS } from '../../utils/labels';
import { Column, IconButton, QueryState, Row, Text } from '../ui';

const ZOOM_FACTOR = 3;

export function DocumentImage({ document: { kind, fileKey } }) {
  const [isZoomed, setIsZoomed] = useState(false);
  const label = DOCUMENT_LABELS[kind];
  const size = (useWindowDimensions().width - 2 * SPACE.gutter) * (isZoomed ? ZOOM_FACTOR : 1);
  return (
    <Column>
      <Row isSpread>
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        <IconButton
          icon={isZoomed ? 'magnify-minus' : 'magnify-plus'}
          label={`${isZoomed ? 'Shrink' : 'Enlarge'} ${label}`}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </Row>
      <QueryState query={useGetDocumentImageQuery(fileKey)} skeletonRows={1}>
        {(base64) => (
          <ScrollView horizontal>
            <Image
              aria-label={label}
              accessible
              source={{ uri: toJpegDataUrl(base64) }}
              resizeMode="contain"
              style={{ width: size, height: size }}
            />
          </ScrollView>
        )}
      </QueryState>
    </Column>
  );
}
