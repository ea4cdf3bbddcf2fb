import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import SignatureView, { type SignatureViewRef } from 'react-native-signature-canvas';

import { createCanvasHtml } from './createCanvasHtml';
import type { CapturedStroke, InkCanvasProps } from './InkCanvas';

/**
 * Saved strokes never enter the WebView. They can come from sync or a backup, and the library's
 * `fromData` omits two-point strokes and segments that are scaled below one pixel.
 */
export function DeviceInkCanvas({
  strokeColor,
  strokeWidth,
  isInitiallyStylusOnly,
  onContactChange,
  onStrokeEnd,
}: InkCanvasProps): ReactNode {
  const signatureRef = useRef<SignatureViewRef>(null);
  const [loadCount, setLoadCount] = useState(0);
  // A change to `customHtml` or to a pen prop would reload the page and lose the current stroke.
  const [isStylusOnly] = useState(isInitiallyStylusOnly);
  const createHtml = useCallback(
    (libraryScript: string) => createCanvasHtml(libraryScript, isStylusOnly),
    [isStylusOnly],
  );

  useEffect(() => {
    if (loadCount === 0) return;
    const radius = strokeWidth / 2;
    signatureRef.current?.changePenColor(strokeColor);
    signatureRef.current?.changePenSize(radius, radius);
  }, [loadCount, strokeColor, strokeWidth]);

  return (
    <SignatureView
      ref={signatureRef}
      customHtml={createHtml}
      nestedScrollEnabled
      webviewContainerStyle={styles.webView}
      webviewProps={{
        // The default loading view is opaque white.
        startInLoadingState: false,
        onRenderProcessGone: () => signatureRef.current?.reinitialize(),
      }}
      loadingOverlayProps={{ activityIndicatorProps: { animating: false } }}
      onLoadEnd={() => {
        setLoadCount((count) => count + 1);
        onContactChange(false);
      }}
      onBegin={() => onContactChange(true)}
      onEnd={() => onContactChange(false)}
      onGetData={(json) => onStrokeEnd(JSON.parse(json) as CapturedStroke)}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
