import type { ReactElement } from 'react';
import { Banner } from './Banner';

interface FailureBannerProps {
  failure: string | null;
  onClose: () => void;
}

export function FailureBanner({ failure, onClose }: FailureBannerProps): ReactElement | null {
  return failure ? <Banner message={failure} action={{ label: 'OK', onPress: onClose }} /> : null;
}
