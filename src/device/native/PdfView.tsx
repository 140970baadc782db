import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../Device';

export function PdfView({ file, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      style={StyleSheet.absoluteFill}
      source={{ uri: file.uri }}
      trustAllCerts={false}
      onError={onError}
    />
  );
}
