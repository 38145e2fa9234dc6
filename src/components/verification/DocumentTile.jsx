import { useState } from 'react';
import { Image, View } from 'react-native';
import { IMAGE } from '../../../functions/domain/limits.js';
import { createThemedStyles, RADIUS, SPACE } from '../../theme';
import { toJpegDataUrl } from '../../utils/images';
import { DOCUMENT_LABELS } from '../../utils/labels';
import { PhotoSourceDialog } from '../form/PhotoSourceDialog';
import { Icon, Text, Touchable } from '../ui';

export function DocumentTile({ kind, base64, disabled, onPick }) {
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const label = DOCUMENT_LABELS[kind];
  return (
    <>
      <Touchable
        aria-label={`${base64 ? 'Replace' : 'Add'} ${label}`}
        disabled={disabled}
        style={styles.tile}
        onPress={() => setIsPicking(true)}
      >
        <View style={styles.frame}>
          {base64 ? (
            <Image aria-hidden source={{ uri: toJpegDataUrl(base64) }} style={styles.preview} />
          ) : (
            <Icon name="camera-plus" tone="gold" size={28} />
          )}
        </View>
        <Text variant="caption" isCentered>
          {label}
        </Text>
      </Touchable>
      {isPicking && (
        <PhotoSourceDialog
          title={label}
          isSelfie={kind === 'selfie'}
          limits={IMAGE.document}
          onPick={onPick}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: { flex: 1, gap: SPACE.xs },
  frame: {
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.gold,
  },
  preview: { width: '100%', height: '100%' },
}));
