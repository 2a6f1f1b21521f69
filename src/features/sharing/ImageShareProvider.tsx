import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTrackEvent } from '@/features/analytics/useTrackEvent';
import type { ShareKind } from '@/services/analytics';
import { useServices } from '@/services/context';
import { showToast } from '@/ui/overlay/Toast';

import { SHARED_IMAGE_WIDTH } from './SharedImage';

interface ShareRequest {
  kind: ShareKind;
  image: ReactElement;
}

const ShareImageContext = createContext<((request: ShareRequest) => void) | null>(null);

export function useShareImage(): (request: ShareRequest) => void {
  const shareImage = use(ShareImageContext);
  if (!shareImage) throw new Error('useShareImage requires an ImageShareProvider.');
  return shareImage;
}

function waitForFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/** Lays the image out behind the opaque app, so scrolling, the keyboard and the banner cannot affect it. */
function ImageCapture({
  kind,
  image,
  onCaptureEnd,
}: ShareRequest & { onCaptureEnd: () => void }): ReactElement {
  const { t } = useTranslation();
  const { fileExport } = useServices();
  const trackEvent = useTrackEvent();
  const view = useRef<View>(null);

  const captureAndShare = useEffectEvent(async () => {
    try {
      // The first frame mounts the native views, and the second draws them.
      await waitForFrame();
      await waitForFrame();
      if (!view.current) return;
      await fileExport.shareFile(await fileExport.captureImage(view.current));
      trackEvent('shared', { kind });
    } catch {
      showToast(t('sharing.failed'), { isError: true });
    } finally {
      onCaptureEnd();
    }
  });
  useEffect(() => void captureAndShare(), []);

  return (
    <View aria-hidden className="pointer-events-none absolute left-0 top-0">
      <View
        ref={view}
        testID="shared-image"
        collapsable={false}
        className="bg-background"
        style={{ width: SHARED_IMAGE_WIDTH }}
      >
        {image}
      </View>
    </View>
  );
}

export function ImageShareProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ShareRequest | null>(null);
  const shareImage = useCallback(
    (nextRequest: ShareRequest) => setRequest((activeRequest) => activeRequest ?? nextRequest),
    [],
  );
  return (
    <ShareImageContext value={shareImage}>
      {request && <ImageCapture {...request} onCaptureEnd={() => setRequest(null)} />}
      {children}
    </ShareImageContext>
  );
}
