import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TILE_SIZE } from '@/components/files/FileTile';
import { Row } from '@/components/ui/Row';
import { radius } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

/** Reserves the space of a `FileStrip`, so that the content below does not move when it loads. */
export function FilePlaceholders({ attachmentIds }: { attachmentIds: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap>
      {attachmentIds.map((id) => (
        <View key={id} style={styles.tile} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radius.field,
    backgroundColor: palette.tones.grey.tint,
  },
}));
