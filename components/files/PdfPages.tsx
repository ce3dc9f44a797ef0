import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import { PageNumber } from './PageNumber';
import { Spinner } from './Spinner';
import { Turned } from './Turned';
import { MAX_ZOOM, turned, type PdfPagesProps } from './viewing';

const FIT_WIDTH = 0;

/** The native view follows a pinch by itself; `zoom` carries only the buttons. */
export function PdfPages({
  uri,
  frame,
  zoom,
  quarterTurns,
  password,
  onLocked,
  onFail,
}: PdfPagesProps): ReactElement {
  const [position, setPosition] = useState({ number: 1, total: 1 });
  return (
    <View>
      <Turned shape={turned(frame, quarterTurns)} quarterTurns={quarterTurns}>
        <Pdf
          source={{ uri }}
          password={password}
          trustAllCerts={false}
          fitPolicy={FIT_WIDTH}
          scale={zoom}
          maxScale={MAX_ZOOM}
          renderActivityIndicator={() => <Spinner />}
          onPageChanged={(number, total) => setPosition({ number, total })}
          onError={({ message }) =>
            message.startsWith('Password required') ? onLocked() : onFail()
          }
          style={styles.pages}
        />
      </Turned>
      <PageNumber {...position} />
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: 'transparent' },
});
