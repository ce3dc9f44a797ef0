import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TILE_SIZE } from '@/components/files/FileTile';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { radius } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useOnline } from '@/lib/hooks/use-online';

/** Reserves the space of a `FileStrip`, so that the content below does not move when it loads. */
export function FilePlaceholders({ attachmentIds }: { attachmentIds: string[] }): ReactElement {
  const styles = useStyles();
  const isOnline = useOnline();
  return (
    <Row wrap>
      {attachmentIds.map((id) => (
        <View key={id} style={styles.tile}>
          {!isOnline && <IconTile icon={CloudOff} tone="grey" />}
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: palette.tones.grey.tint,
  },
}));
