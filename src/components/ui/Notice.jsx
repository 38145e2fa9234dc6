import { createThemedStyles, RADIUS, SPACE, usePalette } from '../../theme';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const ICON_BY_TONE = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'clock-outline',
  danger: 'alert-circle-outline',
};

export function Notice({ tone = 'info', message, detail }) {
  const styles = useStyles();
  const borderColor = usePalette()[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : null);
  return (
    <Row role={isAlert ? 'alert' : undefined} gap="md" style={[styles.notice, { borderColor }]}>
      <Icon name={ICON_BY_TONE[tone]} tone={tone} size={22} />
      <Column gap="xxs" fills>
        <Text variant={detail ? 'smallStrong' : 'small'}>{message}</Text>
        {detail && (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function ErrorNotice({ error }) {
  return error ? <Notice tone="danger" message={error.message} /> : null;
}

const useStyles = createThemedStyles((palette) => ({
  notice: {
    padding: SPACE.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    backgroundColor: palette.card,
  },
}));
